import { useEffect, useState } from 'react';
import { useClient } from '@/hooks/useClient';

/** Typed text that is still there after a visit to another page, or a restart. Signing out wipes it. */
export function useKeptText(key: string): [string, (text: string) => void] {
  const { drafts } = useClient().current();
  const [text, setText] = useState<string>();

  useEffect(() => {
    void drafts?.load<{ text: string }>(key).then((kept) => setText((typed) => typed ?? kept?.text));
  }, [drafts, key]);

  function change(typed: string): void {
    setText(typed);
    void drafts?.save(key, typed ? { text: typed } : null);
  }
  return [text ?? '', change];
}
