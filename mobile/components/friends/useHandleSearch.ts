import { handleRule } from '@social-plans/core';
import type { Profile } from '@social-plans/core/contract';
import { useEffect, useState } from 'react';
import { useRead } from '@/hooks/useRead';
import type { Failure } from '@/services/http';
import { handleSearchRead } from '@/store/features/friends';

const PAUSE_MS = 200;

/** Searches once typing pauses. `found` is undefined until the answer for what is typed now is here. */
export function useHandleSearch(typed: string): { found: Profile[] | undefined; failure: Failure | null } {
  const handle = handleRule.tidy(typed);
  const [settled, setSettled] = useState(handle);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(handle), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [handle]);
  const canMatch = handle !== '' && handle.length <= handleRule.max;
  const { data, failure } = useRead(handleSearchRead, canMatch && settled === handle ? { handle } : null);
  return { found: canMatch ? data?.users : [], failure };
}
