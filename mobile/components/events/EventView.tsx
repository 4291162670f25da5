import type { EventDetail } from '@social-plans/core/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ShareEventDisc } from '@/components/eventLinks/ShareEventDisc';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { DetailBody } from '@/components/ui/DetailBody';
import { DetailHeader } from '@/components/ui/DetailHeader';
import { useMe } from '@/hooks/useMe';
import { useNow } from '@/hooks/useNow';
import { EVENT_TABS } from './eventTabs';
import { hostPill, presentState } from './eventWords';
import { OutlineOfEvent } from './OutlineOfEvent';

export function EventView({ stored, tab }: { stored: EventDetail; tab: string | undefined }): ReactNode {
  const me = useMe();
  const state = presentState(stored, useNow());
  const event = state === stored.state ? stored : { ...stored, state };
  const shown = EVENT_TABS.find(({ key }) => key === tab) ?? EVENT_TABS[0];
  return (
    <>
      <DetailHeader
        author={hostPill(event, me.id)}
        title={event.title}
        back={me.kind !== 'guest'}
        action={<ShareEventDisc event={event} />}
      >
        {!event.outline && (
          <ChipRow scrolls role="tablist">
            {EVENT_TABS.map(({ key, label }) => (
              <Chip
                key={key}
                light
                role="tab"
                label={label}
                selected={key === shown.key}
                onPress={() => router.setParams({ tab: key })}
              />
            ))}
          </ChipRow>
        )}
      </DetailHeader>
      <DetailBody>
        {event.outline ? <OutlineOfEvent event={event} /> : <shown.Content key={event.id} event={event} />}
      </DetailBody>
    </>
  );
}
