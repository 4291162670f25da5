import { useState } from 'react';

const kept = new Map<string, string>();

/** Typed text that is still there after a visit to another tab or page. */
export function useKeptText(key: string): [string, (text: string) => void] {
  const [text, setText] = useState(kept.get(key) ?? '');
  function change(typed: string): void {
    kept.set(key, typed);
    setText(typed);
  }
  return [text, change];
}
