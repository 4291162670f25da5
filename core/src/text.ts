const CONTROL = /[\u0000-\u0008\u000e-\u001f\u007f\u200b\ufeff]/g;
const LONE_SURROGATE = /[\ud800-\udfff]/gu;

function printable(text: string): string {
  return text.replace(CONTROL, '').replace(LONE_SURROGATE, '\ufffd').normalize('NFC');
}

/** One line of text as it is stored: single spaces, composed characters, nothing invisible. */
export function tidyLine(text: string): string {
  return printable(text).replace(/\s+/g, ' ').trim();
}

export function tidyParagraphs(text: string): string {
  return printable(text).replace(/\r\n?/g, '\n').trim();
}

/** The form in which two texts are compared, searched and sorted. */
export function fold(text: string): string {
  return tidyLine(text.normalize('NFKC')).toLowerCase();
}

export function characterCount(text: string): number {
  return Array.from(text).length;
}

export function plural(count: number, one: string, many: string = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`;
}

/** "Jo", "Jo and Lena", "Jo, Lena, Sam and 4 more". */
export function inWords(names: readonly string[], most: number = 3): string {
  const parts = names.length > most ? [...names.slice(0, most), `${names.length - most} more`] : names;
  return parts.length < 2 ? (parts[0] ?? '') : `${parts.slice(0, -1).join(', ')} and ${parts.at(-1)}`;
}
