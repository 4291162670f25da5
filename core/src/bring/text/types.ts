import type { BringItem, EventDetail, Guest } from '../../contract';

export interface Counted {
  label: string;
  quantity: number;
  unit: string | null;
}

/** One item line, as `readBringText` returns it. */
export interface BringLine extends Counted {
  section: string | null;
  who: string | null;
}

/** Someone named on a line. */
export interface Mention {
  typed: string;
  /** The positions, among the guests' names, of those that it fits. */
  fits: readonly number[];
  /** "I" or "me", which only the app can put a name to. */
  isSpeaker: boolean;
}

export interface ReadItem extends Counted {
  section: string | null;
  note: string | null;
  mention: Mention | null;
}

export interface ReadLine extends ReadItem {
  /** The line as typed, without its bullet. */
  source: string;
  /** A title, a table's total, or a heading with nothing under it: no item, but the preview still offers it. */
  isHeading: boolean;
}

/** An item before it is on a list. */
export interface DraftItem extends Counted {
  section: string | null;
  note: string | null;
  perPerson: number | null;
  everyonesOwn: boolean;
}

/** `merge` raises the count of the item with the same label or, with a name on the row, puts them on it. */
export type RowChoice = 'add' | 'merge' | 'drop';

export interface PreviewRow {
  key: number;
  /** The line as typed. A starter's or a past event's item has none. */
  source: string | null;
  item: DraftItem;
  /** The name on the line, and the guests that it fits: none, one or several. */
  bringer: { typed: string; guestIds: readonly string[] } | null;
  /** What the user chose. Until they do, a row with nothing doubtful about it is added. */
  choice: RowChoice | null;
  /** Why the row stays out unless chosen. */
  doubt: string | null;
  /** The listed item to which this row only adds a name. */
  itemId: string | null;
}

/** The event and its list as the person typing sees them. */
export interface ListContext {
  event: Pick<EventDetail, 'id' | 'title' | 'canManage'> & {
    guests: readonly Pick<Guest, 'userId' | 'displayName' | 'rsvp' | 'hasAccount'>[];
  };
  items: readonly BringItem[];
  myId: string;
}
