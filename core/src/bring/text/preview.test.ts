import { describe, expect, it } from 'vitest';
import { listed, paste, seenBy } from '../../testing/listContext';
import { roomProblem } from './changes';
import { restoredRow, rowsOfItems } from './drafts';
import { outcomesOf } from './outcomes';
import { previewOf } from './previewRows';
import { STARTER_LISTS } from './starters';

const host = seenBy('Maya');

describe('the preview', () => {
  it('shows the line that a row was read from, and can restore it', () => {
    const { outcomes, details } = paste('- 9 lives\n- pie', host);
    expect(details).toEqual(['from “9 lives”', 'as typed']);
    expect(restoredRow(outcomes[0].row).item).toMatchObject({ label: '9 lives', quantity: 1 });
  });

  it('flags an over-long line and never cuts it', () => {
    const [outcome] = paste('z'.repeat(500), host).outcomes;
    expect(outcome).toMatchObject({
      action: 'fix',
      detail: 'An item can have up to 80 characters, and this has 500',
    });
    expect(outcome.row.item.label).toHaveLength(500);
  });

  it('offers a heading with nothing under it, so that no line vanishes', () => {
    expect(paste('pie\n*flan*', host).details).toEqual(['as typed', "Doesn't look like an item"]);
  });

  it('takes 1,000 lines and names the limit beyond it', () => {
    const lines = (count) => Array.from({ length: count }, (_, index) => `thing${index}`).join('\n\n');
    const changes = paste(lines(1000), host);
    expect(changes.additions).toHaveLength(1000);
    expect(roomProblem(changes, 0)).toBeNull();
    expect(roomProblem(changes, 3)).toBe(
      'A list can have up to 1,000 items, and this one has room for 997 more',
    );
    expect(previewOf(lines(1001), host).refusal).toBe(
      'A paste can have up to 1,000 lines, and this has 1,001',
    );
  });

  it("reads per-person and everyone's-own items, and a table's notes", () => {
    const text =
      'Rolls, 2 each\n3 cans of cola per person\n200 g beef per person\nMug (everyone)\npie\t2\tno nuts';
    expect(paste(text, host).additions).toMatchObject([
      { label: 'Rolls', perPerson: 2 },
      { label: 'cola', unit: 'cans', perPerson: 3 },
      { label: '200 g beef per person', perPerson: null },
      { label: 'Mug', everyonesOwn: true },
      { label: 'pie', quantity: 2, note: 'no nuts' },
    ]);
  });
});

describe('a duplicate', () => {
  const items = [listed('limes', { quantity: 2 }), listed('хлеб'), listed('🍉')];

  it('is flagged whatever its case, and other emoji are not', () => {
    const { details, additions, raises } = paste('Limes x3\nХлеб\n🍺', seenBy('Maya', items));
    expect(details).toEqual(['Already on the list', 'Already on the list', 'as typed']);
    expect([additions.length, raises.length]).toEqual([1, 0]);
  });

  it('raises the count or is added anyway, as chosen', () => {
    expect(paste('Limes x3\nlimes', seenBy('Maya', items), 'merge').raises).toMatchObject([{ quantity: 6 }]);
    expect(paste('Limes x3', seenBy('Maya', items), 'add').additions).toHaveLength(1);
    expect(paste('figs x2\nFigs x3', host, 'merge').additions).toMatchObject([
      { label: 'figs', quantity: 5 },
    ]);
  });

  it('offers no raise to someone who may not edit the item, or in another unit', () => {
    expect(paste('limes', seenBy('Noor', items)).outcomes[0].offers).toEqual({ add: 'Add anyway' });
    expect(paste('2 bags of limes', seenBy('Maya', items)).outcomes[0].offers).toEqual({ add: 'Add anyway' });
  });

  it('that I am bringing offers to claim the listed item', () => {
    const context = seenBy('Noor', items);
    expect(paste("I'm bringing limes", context).outcomes[0].offers.merge).toBe('Claim it');
    expect(paste("I'm bringing 5 limes", context, 'merge').claims).toMatchObject([
      { userId: 'Noor', quantity: 2 },
    ]);
  });
});

describe('a name on a line', () => {
  const text = "pie - Maya\nI'm bringing flan\ntart - Noor\njam - Gran\ntea - Olu";

  it("is my claim, an ask, or the host's claim for a guest without an account", () => {
    const { outcomes, additions } = paste(text, host);
    expect(outcomes.map(({ handover }) => handover)).toEqual(['claim', 'claim', 'ask', 'record', null]);
    expect(additions.map(({ bringerId }) => bringerId)).toEqual(['Maya', 'Maya', 'Noor', 'Gran', undefined]);
    expect(paste('jam - Gran', seenBy('Noor')).details).toEqual(['Gran will be asked']);
  });

  it('is asked about when it fits two guests', () => {
    expect(paste('pie - Kit', host).outcomes).toMatchObject([{ action: 'fix', detail: 'Which Kit?' }]);
  });
});

it.each(STARTER_LISTS)(
  "the $name starter adds whole, with per-person and everyone's-own items",
  ({ items }) => {
    expect(outcomesOf(rowsOfItems(items), host).filter(({ action }) => action !== 'add')).toEqual([]);
    expect(items.some((item) => item.perPerson) && items.some((item) => item.everyonesOwn)).toBe(true);
  },
);
