import { hasLetter, matchParts } from './digits';

const BULLET =
  /^(?:[•◦▪▫‣⁃·●○■□◻◼⬜⬛◽◾►▶▸➤➢→・☐☑☒✓✔✅❌\uf0a7\uf0b7]\ufe0f? ?|(?:👉|🔹|🔸|🔲|🔘) ?|->|[-–—]+ ?(?![-–—>])|[*+>] )/;
const TICK_BOX = /^(?:\[[ x✓]?\]|\( ?\)) ?/i;
const NUMBERING =
  /^(#?\d{1,4}(?:[.)] |\)|\.(?=\D)|[、．）]|\.-) ?|\(\d{1,3}\) ?|(?:\d\ufe0f?\u20e3)+ ?|🔟 ?|[①-⑳] ?|[a-z]\) |[a-h]\. )(.+)$/;
const RULE = /^(?:[-–—_=*~#.·•|:;,"+─━═ ]+|```\w*|sep=.?)$/;
const DECORATED =
  /^(?:#{1,6} (.+?)[ #]*|[-–—=~─━═]{2,} ?(.+?) ?[-–—=~─━═]{2,}|[—=] (.+) [—=]|\[(.{2,})\]|【(.+)】)$/;
const EMPHASIS = /^([*_]{1,3}) ?([^*_]+?) ?\1(:?)$/;
const BARE_MARKER = /^(?:[-*•] ?)?(?:\[ ?\]|[☐□◦▪]|\d{1,3}[.)])$/;

/** A line with nothing to read: blank, a rule, or a bullet that nobody filled in. */
export function isFiller(line: string): boolean {
  return line === '' || RULE.test(line) || BARE_MARKER.test(line);
}

/** The line without its bullets, numbering and tick box. */
export function withoutMarkers(line: string): string {
  const unbulleted = line.replace(BULLET, '').trimStart();
  const unnumbered = matchParts(unbulleted, NUMBERING)?.[1] ?? unbulleted;
  return unnumbered.replace(TICK_BOX, '').replace(BULLET, '').trim() || line;
}

export function withoutEmphasis(text: string): string {
  return text.replace(EMPHASIS, '$2$3');
}

/** The name of the section, if the line is dressed as a heading. */
export function headingOf(line: string): string | null {
  const decorated = DECORATED.exec(line)?.slice(1).find(Boolean);
  const bold = EMPHASIS.test(line) && !/^[*_ ]+\d/.test(line);
  const name = withoutEmphasis(decorated ?? withoutMarkers(line));
  if (!decorated && !bold && !/[:：]$/.test(name)) return null;
  return name.replace(/ ?[:：]$/, '') || null;
}

/** An undressed line that heads the next one: short, and unbulleted above bullets or in capitals above none. */
export function leadsInto(line: string, next: string): boolean {
  if (!hasLetter(line) || /\d/.test(line) || line.split(' ').length > 4) return false;
  if (withoutMarkers(line) !== line || isFiller(next) || headingOf(next) !== null) return false;
  const inCapitals = line.length > 4 && line === line.toUpperCase() && line !== line.toLowerCase();
  return withoutMarkers(next) !== next || (inCapitals && next !== next.toUpperCase());
}
