import { plural } from '@social-plans/core';
import type { EventDetail } from '@social-plans/core/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { useRead } from '@/hooks/useRead';
import { bringListRead } from '@/store/features/bring';
import { useFirstAnswer } from './useAnswer';

/** The one thing to do next: answer, and after that the bring list. */
export function NextStep({ event }: { event: EventDetail }): ReactNode {
  const answer = useFirstAnswer(event);
  const list = useRead(bringListRead, { id: event.id }).data;
  if (event.myRsvp === null) return <Button label="I'm going" onPress={() => answer('going')} />;
  if (event.myRsvp === 'declined') {
    return (
      <Button
        kind="secondary"
        label="You said you can't come"
        onPress={() => router.setParams({ tab: 'rsvp' })}
      />
    );
  }
  const needed = list?.items.filter(({ remaining }) => remaining > 0).length ?? 0;
  const otherwise = list?.items.length === 0 ? 'Start the bring list' : 'See the bring list';
  return (
    <Button
      label={needed > 0 ? `${plural(needed, 'thing')} still needed` : otherwise}
      onPress={() => router.setParams({ tab: 'bring' })}
    />
  );
}
