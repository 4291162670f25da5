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
  /** A title, or a heading with nothing under it: no item, but the preview still offers it. */
  isHeading: boolean;
}
