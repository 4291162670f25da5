import type { BringItem } from '../../contract';
import { bringNoteRule, itemLabelRule, MAX_QUANTITY, sectionRule, unitRule } from '../limits';
import { labelKey, mayEditItem, takesPart } from '../permissions';
import { countText } from '../wording';
import { isAsTyped } from './drafts';
import type { DraftItem, ListContext, PreviewRow } from './types';

type ListGuest = ListContext['event']['guests'][number];

/** `record` is the host's claim for a guest without an account. */
export type Handover = 'claim' | 'record' | 'ask';

/** What will happen to one row. `fix` is a row that the user has to look at before any is added. */
export interface Outcome {
  row: PreviewRow;
  action: 'add' | 'raise' | 'assign' | 'skip' | 'fix';
  /** The line under the row's label. */
  detail: string;
  guest: ListGuest | null;
  handover: Handover | null;
  /** The item on the list, or else the earlier row, that has the same label. */
  listed: BringItem | null;
  twin: PreviewRow | null;
  /** For a row that stays out: the words on the buttons that bring it in. */
  offers: { merge?: string; add?: string };
}

function draftProblem({ label, quantity, unit, section, note }: DraftItem): string | null {
  return (
    itemLabelRule.problem(label) ??
    (quantity >= 1 ? null : `A count is a whole number from 1 to ${MAX_QUANTITY}`) ??
    unitRule.problem(unit ?? '') ??
    sectionRule.problem(section ?? '') ??
    bringNoteRule.problem(note ?? '')
  );
}

function handoverTo(guest: ListGuest | null, { event, myId }: ListContext): Handover | null {
  if (!guest || !takesPart(guest.rsvp)) return null;
  if (guest.userId === myId) return 'claim';
  return event.canManage && !guest.hasAccount ? 'record' : 'ask';
}

function handoverText({ row, guest, handover }: Outcome): string | null {
  if (!guest) return row.bringer ? `No guest is called “${row.bringer.typed}”` : null;
  if (handover === 'claim') return "You're bringing this";
  if (handover === 'record') return `${guest.displayName} is bringing this`;
  return `${guest.displayName} ${handover ? 'will be asked' : "can't come"}`;
}

/** Why a name cannot go on a listed item. */
function assignProblem(outcome: Outcome, item: BringItem, remaining: number): string | null {
  const { guest, handover } = outcome;
  if (!guest || !handover) return handoverText(outcome);
  const isTheirs = ({ userId }: { userId: string }): boolean => userId === guest.userId;
  if (item.everyonesOwn) return 'Everyone brings their own';
  if (item.claims.some(isTheirs))
    return `${handover === 'claim' ? 'You have' : `${guest.displayName} has`} this already`;
  if (handover === 'ask' && item.asks.some(isTheirs)) return `${guest.displayName} has been asked already`;
  return remaining > 0 ? null : 'Already covered';
}

function canRaise(target: DraftItem, total: number, extra: DraftItem): boolean {
  const isFixed = ({ perPerson, everyonesOwn }: DraftItem): boolean => perPerson === null && !everyonesOwn;
  const sameUnit = !extra.unit || countText(2, extra.unit) === countText(2, target.unit);
  return isFixed(target) && isFixed(extra) && sameUnit && total <= MAX_QUANTITY;
}

/** Decides every row against the list as it is now, and against the rows above it. Nothing merges unasked. */
export function outcomesOf(rows: readonly PreviewRow[], context: ListContext): Outcome[] {
  const guests = new Map(context.event.guests.map((guest) => [guest.userId, guest]));
  const itemsById = new Map(context.items.map((item) => [item.id, item]));
  const itemsByLabel = new Map(context.items.map((item) => [labelKey(item.label), item]));
  const addedByLabel = new Map<string, PreviewRow>();
  const totals = new Map<string, number>();
  const unclaimed = new Map<string, number>();

  function assign(outcome: Outcome, item: BringItem): Outcome {
    const remaining = unclaimed.get(item.id) ?? item.remaining;
    const problem = assignProblem(outcome, item, remaining);
    if (problem) return { ...outcome, detail: problem };
    const quantity = Math.min(outcome.row.item.quantity, remaining);
    if (outcome.handover !== 'ask') unclaimed.set(item.id, remaining - quantity);
    const row = { ...outcome.row, item: { ...outcome.row.item, quantity } };
    return { ...outcome, row, action: 'assign', detail: handoverText(outcome) ?? '' };
  }

  function duplicate(outcome: Outcome, target: DraftItem): Outcome {
    const { row, listed, guest, handover } = outcome;
    const detail = listed ? 'Already on the list' : 'Already in this paste';
    const flagged = { ...outcome, detail, offers: { add: 'Add anyway' } };
    if (listed && guest) {
      if (assignProblem(outcome, listed, unclaimed.get(listed.id) ?? listed.remaining)) return flagged;
      if (row.choice === 'merge') return assign(outcome, listed);
      const merge =
        handover === 'claim'
          ? 'Claim it'
          : `${handover === 'ask' ? 'Ask' : 'Give it to'} ${guest.displayName}`;
      return { ...flagged, offers: { merge, ...flagged.offers } };
    }
    const key = labelKey(target.label);
    const total = (totals.get(key) ?? target.quantity) + row.item.quantity;
    const mayEdit = !listed || mayEditItem(listed, context.myId, context.event.canManage);
    if (guest || !mayEdit || !canRaise(target, total, row.item)) return flagged;
    if (row.choice !== 'merge')
      return { ...flagged, offers: { merge: 'Raise the count', ...flagged.offers } };
    totals.set(key, total);
    return { ...outcome, action: 'raise', detail: `Raises the count to ${countText(total, target.unit)}` };
  }

  return rows.map((row): Outcome => {
    const [guestId = '', namesake] = row.bringer?.guestIds ?? [];
    const guest = namesake ? null : (guests.get(guestId) ?? null);
    const key = labelKey(row.item.label);
    const listed = (row.itemId ? itemsById.get(row.itemId) : itemsByLabel.get(key)) ?? null;
    const twin = listed ? null : (addedByLabel.get(key) ?? null);
    const handover = handoverTo(guest, context);
    const skipped: Outcome = { row, action: 'skip', detail: '', guest, handover, listed, twin, offers: {} };

    if (row.choice === 'drop') return { ...skipped, detail: 'Left out' };
    if (row.doubt && !row.choice) return { ...skipped, detail: row.doubt, offers: { add: 'Add anyway' } };
    const problem = draftProblem(row.item) ?? (namesake ? `Which ${row.bringer?.typed}?` : null);
    if (problem) return { ...skipped, action: 'fix', detail: problem };
    if (row.itemId) return listed ? assign(skipped, listed) : { ...skipped, detail: 'Not on the list now' };
    const target = listed ?? twin?.item;
    if (target && row.choice !== 'add') return duplicate(skipped, target);

    if (!twin) addedByLabel.set(key, row);
    const origin = row.source === null ? '' : isAsTyped(row) ? 'as typed' : `from “${row.source}”`;
    return { ...skipped, action: 'add', detail: handoverText(skipped) ?? origin };
  });
}
