import { momentText } from '@social-plans/core';
import { bringingText } from '@social-plans/core/bring/bag';
import type { EventSummary } from '@social-plans/core/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Txt } from '@/components/ui/Txt';
import { viewerZone } from '@/utils/viewerZone';

export function GuestEventCard({ event }: { event: EventSummary }): ReactNode {
  return (
    <Card author={{ person: event.host, caption: momentText(event.startsAt, viewerZone) }}>
      <Txt variant="title">{event.title}</Txt>
      {event.state === 'cancelled' && <Txt tone="alert">Cancelled</Txt>}
      {event.state === 'upcoming' && event.bring.mine.length > 0 && (
        <Txt tone="mutedOnPage">{bringingText(event.bring.mine)}</Txt>
      )}
      <Button
        small
        label="Open"
        aria-label={`Open ${event.title}`}
        onPress={() => router.push(`/event/${event.id}`)}
      />
    </Card>
  );
}
