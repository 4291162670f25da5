import { guestFinder } from './mentions';
import { readLines } from './readLines';
import type { BringLine, Mention } from './types';

function nameOf(mention: Mention | null, guestNames: readonly string[]): string | null {
  if (!mention || mention.isSpeaker) return null;
  const [only = -1, another] = mention.fits;
  return (another === undefined ? guestNames[only] : null) ?? mention.typed;
}

/**
 * Reads a typed or pasted list: one row for each item line. A line that it is unsure of is kept whole, with
 * quantity 1. `who` is the guest's name as given in `guestNames`, or as typed where it fits several.
 */
export function readBringText(text: string, guestNames: readonly string[]): BringLine[] {
  return readLines(text, guestFinder(guestNames))
    .filter((line) => !line.isHeading)
    .map(({ label, quantity, unit, section, mention }) => ({
      label,
      quantity,
      unit,
      section,
      who: nameOf(mention, guestNames),
    }));
}
