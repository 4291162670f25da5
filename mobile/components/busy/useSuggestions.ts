import type { Answer, Body } from '@social-plans/core/contract';
import { useEffect, useState } from 'react';
import { useClient } from '@/hooks/useClient';
import type { ReadResult } from '@/hooks/useRead';
import type { Outcome } from '@/services/http';

type Suggestions = Answer<'POST /suggest-times'>;

/** Asks again whenever the search changes, and never shows the answer to an earlier one. */
export function useSuggestions(search: Body<'POST /suggest-times'>): ReadResult<Suggestions> {
  const client = useClient();
  const [attempt, setAttempt] = useState(0);
  const [answered, setAnswered] = useState<{ question: string; outcome: Outcome<Suggestions> }>();
  const question = JSON.stringify({ search, attempt });

  useEffect(() => {
    let current = true;
    void client
      .call('POST /suggest-times', { body: JSON.parse(question).search })
      .then((outcome) => current && setAnswered({ question, outcome }));
    return () => void (current = false);
  }, [client, question]);

  const outcome = answered?.question === question ? answered.outcome : undefined;
  return {
    data: outcome?.ok ? outcome.value : undefined,
    failure: outcome?.ok === false ? outcome.failure : null,
    reload: () => setAttempt(attempt + 1),
    loadMore: () => undefined,
  };
}
