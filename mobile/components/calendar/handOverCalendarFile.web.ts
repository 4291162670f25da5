import { MINUTE } from '@social-plans/core';

export async function handOverCalendarFile(name: string, content: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([content], { type: 'text/calendar' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  // Safari reads the address only once its prompt has been answered.
  setTimeout(() => URL.revokeObjectURL(href), MINUTE);
}
