import type { BringItem } from '@social-plans/core/contract';

/** An item, or the label above a section's first item. */
export type ListEntry = BringItem | string;

export const NO_SECTION = 'Other';

/** Items that lead the list without a section need no label. */
export function withSectionLabels(items: readonly BringItem[]): ListEntry[] {
  return items.flatMap((item, index) =>
    item.section === (items[index - 1]?.section ?? null) ? [item] : [item.section ?? NO_SECTION, item],
  );
}

export function entryKey(entry: ListEntry, index: number): string {
  return typeof entry === 'string' ? `section ${index}` : entry.id;
}

/** Lets the list recycle a label as a label and a row as a row. */
export function entryType(entry: object | string): string {
  return typeof entry;
}
