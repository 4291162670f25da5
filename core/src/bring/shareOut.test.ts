import fc from 'fast-check';
import { expect, test } from 'vitest';
import { shareOut } from './shareOut';

const GOING = ['ana', 'ben', 'cy'];
const item = (id, quantity, claims = []) => ({
  id,
  quantity,
  claims,
  remaining: Math.max(0, quantity - claims.reduce((sum, claim) => sum + claim.quantity, 0)),
});
const part = fc.record({
  userId: fc.constantFrom(...GOING, 'maybe'),
  quantity: fc.integer({ min: 1, max: 4 }),
});
const parts = fc.uniqueArray(part, { selector: ({ userId }) => userId, maxLength: 3 });
const lists = fc
  .array(fc.tuple(fc.integer({ min: 1, max: 12 }), parts, parts))
  .map((rows) =>
    rows.map(([quantity, claims, asks], index) => ({ ...item(`item ${index}`, quantity, claims), asks })),
  );

test('those who bring least go first; a few are split and many stay whole', () => {
  const list = [item('cake', 1, [{ userId: 'ana', quantity: 1 }]), item('mains', 2), item('napkins', 40)];
  expect(shareOut(list, GOING)).toEqual([
    { itemId: 'mains', userId: 'ben', quantity: 1 },
    { itemId: 'mains', userId: 'cy', quantity: 1 },
    { itemId: 'napkins', userId: 'ana', quantity: 40 },
  ]);
  expect(shareOut(list, [])).toEqual([]);
});

test('exactly what is still needed is shared out, and only to going guests', () => {
  fc.assert(
    fc.property(lists, (list) => {
      const shares = shareOut(list, GOING);
      expect(shares.filter(({ userId, quantity }) => !GOING.includes(userId) || quantity < 1)).toEqual([]);
      for (const { id, remaining } of list) {
        expect(shares.reduce((sum, share) => sum + (share.itemId === id ? share.quantity : 0), 0)).toBe(
          remaining,
        );
      }
    }),
  );
});

test('sharing out again after the asks were sent gives the same split', () => {
  fc.assert(
    fc.property(lists, (list) => {
      const shares = shareOut(list, GOING);
      const asked = list.map((each) => ({
        ...each,
        asks: shares.filter(({ itemId }) => itemId === each.id),
      }));
      expect(shareOut(asked, GOING)).toEqual(shares);
    }),
  );
});

test('from an even start nobody gets two things more than another', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 6 })), (needs) => {
      const shares = shareOut(
        needs.map((need, index) => item(`item ${index}`, need)),
        GOING,
      );
      const loads = GOING.map((id) =>
        shares.reduce((sum, share) => sum + (share.userId === id ? share.quantity : 0), 0),
      );
      expect(Math.max(...loads) - Math.min(...loads)).toBeLessThanOrEqual(1);
    }),
  );
});
