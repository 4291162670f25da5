import { MAX_QUANTITY } from '../limits';

// The zero of each script's run of ten digits: Arabic, Persian, the Indic scripts, Thai, Lao, Tibetan,
// Burmese, Khmer and the full-width forms.
const ZEROS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0xed0, 0xf20, 0x1040,
  0x17e0, 0xff10,
];

/** The text with every digit as 0-9. Positions stay, so a match in it can be cut from the original. */
export function withPlainDigits(text: string): string {
  return text.replace(/[\u0660-\u17e9\uff10-\uff19]/g, (character) => {
    const code = character.charCodeAt(0);
    const zero = ZEROS.find((start) => code >= start && code < start + 10);
    return zero === undefined ? character : String(code - zero);
  });
}

/** A whole number that an item can have. "007" and "1000" are parts of names. */
export function asQuantity(digits: string | undefined): number | null {
  const plain = withPlainDigits(digits ?? '');
  return /^[1-9]\d*$/.test(plain) && Number(plain) <= MAX_QUANTITY ? Number(plain) : null;
}

/** Matches as if every digit were 0-9, and returns the groups as they were typed. They must cover the text. */
export function matchParts(text: string, pattern: RegExp): string[] | null {
  const match = pattern.exec(withPlainDigits(text));
  if (!match) return null;
  let end = 0;
  return match.slice(1).map((group = '') => text.slice(end, (end += group.length)));
}

const LETTER = /\p{L}/u;

export function hasLetter(text: string): boolean {
  return LETTER.test(text);
}
