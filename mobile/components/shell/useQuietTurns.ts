import { useEffect, useState } from 'react';
import { useAppSelector } from '@/store/hooks';

// Long enough for an answer to be drawn, and for what it shows to ask for more.
const QUIET_MS = 50;

/** Counts up to `most`, by one each time that no read has been under way for a moment. */
export function useQuietTurns(most: number): number {
  const [turns, setTurns] = useState(0);
  const due = useAppSelector(
    ({ server }) => turns < most && Object.values(server.queries).every((read) => read?.status !== 'pending'),
  );
  useEffect(() => {
    const timer = due ? setTimeout(() => setTurns(turns + 1), QUIET_MS) : undefined;
    return () => clearTimeout(timer);
  }, [due, turns]);
  return turns;
}
