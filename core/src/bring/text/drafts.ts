import { MAX_QUANTITY } from '../limits';
import { takesPart } from '../permissions';
import { countText } from '../wording';
import { asTyped, readCount } from './counts';
import { guestFinder, type FindGuest } from './mentions';
import type { DraftItem, ListContext, Mention, PreviewRow, ReadLine } from './types';

const SHARE = String.raw`(?:each|per (?:person|head|guest)|pp)`;
const SHARE_LAST = new RegExp(String.raw`^(.+?)[ ,:(–—-]+x?(\d{1,3}(?:\.5)?|½) ${SHARE}\)?$`, 'i');
const SHARE_AROUND = new RegExp(String.raw`^(\d{1,3}(?:\.5)?|½) (.+?),? ${SHARE}$`, 'i');
const OWN = /^(.+?) ?[,:(–—-] ?(?:everyone['’]s own|everyone(?: brings their own)?|bring your own|byo)\)?$/i;

export function draftItem(label: string, details: Partial<DraftItem> = {}): DraftItem {
  return { ...asTyped(label), section: null, note: null, perPerson: null, everyonesOwn: false, ...details };
}

export function previewRow(key: number, item: DraftItem, details: Partial<PreviewRow> = {}): PreviewRow {
  return { key, source: null, item, bringer: null, choice: null, doubt: null, itemId: null, ...details };
}

/** "Rolls, 2 each" and "Mug (everyone)": kinds of item that `readBringText`'s rows have no field for. */
function kindOf(label: string): Partial<DraftItem> {
  if (label.length > 200) return {};
  const own = OWN.exec(label)?.[1];
  if (own) return { label: own, everyonesOwn: true };
  const [, labelFirst, numberLast] = SHARE_LAST.exec(label) ?? [];
  const [, numberFirst, labelLast] = SHARE_AROUND.exec(label) ?? [];
  const number = numberLast ?? numberFirst;
  const perPerson = number === '½' ? 0.5 : Number(number);
  if (!(perPerson > 0 && perPerson <= MAX_QUANTITY)) return {};
  if (labelFirst) return { label: labelFirst, perPerson };
  // "200 g beef per person" is a weight.
  const counted = readCount(`2 ${labelLast}`);
  return counted.quantity === 2 ? { label: counted.label, unit: counted.unit, perPerson } : {};
}

export function findGuestIn({ event }: ListContext): FindGuest {
  return guestFinder(event.guests.map((guest) => guest.displayName));
}

/** Of namesakes, those who have declined are passed over. */
export function bringerOf(mention: Mention | null, { event, myId }: ListContext): PreviewRow['bringer'] {
  if (!mention) return null;
  if (mention.isSpeaker) return { typed: mention.typed, guestIds: [myId] };
  const guests = mention.fits.flatMap((position) => event.guests[position] ?? []);
  const coming = guests.filter((guest) => takesPart(guest.rsvp));
  return {
    typed: mention.typed,
    guestIds: (coming.length > 0 ? coming : guests).map(({ userId }) => userId),
  };
}

export function rowOfLine(line: ReadLine, key: number, context: ListContext): PreviewRow {
  const { source, isHeading, mention, ...read } = line;
  const item = draftItem(read.label, { ...read, ...(read.quantity === 1 && kindOf(read.label)) });
  return previewRow(key, item, {
    source,
    bringer: item.everyonesOwn ? null : bringerOf(mention, context),
    doubt: isHeading ? "Doesn't look like an item" : null,
  });
}

/** Rows for ready-made items: a starter list's, or a past event's without their claims. */
export function rowsOfItems(items: readonly DraftItem[]): PreviewRow[] {
  return items.map(({ label, quantity, unit, section, note, perPerson, everyonesOwn }, key) =>
    previewRow(key, {
      label,
      quantity: perPerson === null ? quantity : 1,
      unit,
      section,
      note,
      perPerson,
      everyonesOwn,
    }),
  );
}

export function isAsTyped({ source, item }: PreviewRow): boolean {
  return source === item.label && item.quantity === 1 && item.unit === null;
}

/** The row with every reading undone, but still in its section. */
export function restoredRow(row: PreviewRow): PreviewRow {
  const item = draftItem(row.source ?? row.item.label, { section: row.item.section });
  return previewRow(row.key, item, { source: row.source });
}

/** "3 bottles", "2 each" or "Everyone". */
export function draftAmount({ quantity, unit, perPerson, everyonesOwn }: DraftItem): string {
  if (everyonesOwn) return 'Everyone';
  return perPerson === null ? countText(quantity, unit) : `${countText(perPerson, unit)} each`;
}

/** "Ice, 2 bags", or only the label for one of a thing. */
export function draftTitle(item: DraftItem): string {
  if (item.everyonesOwn) return `${item.label}, everyone's own`;
  const amount = draftAmount(item);
  return amount === '1' ? item.label : `${item.label}, ${amount}`;
}
