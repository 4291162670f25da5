import { MAX_PASTED_LINES } from '../limits';
import { splitLines } from './cells';
import { findGuestIn, rowOfLine } from './drafts';
import { isCopiedList, readPastedBack } from './pasteBack';
import { readLines } from './readLines';
import type { ListContext, PreviewRow } from './types';

export interface Preview {
  rows: PreviewRow[];
  /** The text is a copy of this list, so the rows are only what people added to it. */
  isPastedBack: boolean;
  /** Why none of it can be used. */
  refusal: string | null;
}

/** What a typed or pasted text would put on the list. */
export function previewOf(text: string, context: ListContext): Preview {
  const lines = splitLines(text);
  const pastedBack = isCopiedList(lines) ? readPastedBack(lines, context) : null;
  const rows =
    pastedBack?.rows ??
    readLines(text, findGuestIn(context)).map((line, key) => rowOfLine(line, key, context));
  const isPastedBack = pastedBack?.isThisList ?? false;
  if (rows.length <= MAX_PASTED_LINES) return { rows, isPastedBack, refusal: null };
  const [most, count] = [MAX_PASTED_LINES, rows.length].map((number) => number.toLocaleString('en'));
  return { rows: [], isPastedBack, refusal: `A paste can have up to ${most} lines, and this has ${count}` };
}
