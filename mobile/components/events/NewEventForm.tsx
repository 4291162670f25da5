import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { FriendPicker } from '@/components/friends/FriendPicker';
import { Txt } from '@/components/ui/Txt';
import { useClient } from '@/hooks/useClient';
import { useMe } from '@/hooks/useMe';
import { hostNewEvent, type EventFields } from '@/store/features/events';
import { newId } from '@/utils/newId';
import { viewerZone } from '@/utils/viewerZone';
import { EventForm } from './EventForm';
import { useChosenFriends } from './useChosenFriends';

export function NewEventForm(): ReactNode {
  const { submit } = useClient();
  const { id: userId, displayName, photoUrl } = useMe();
  const chosen = useChosenFriends();

  function save(fields: EventFields): void {
    const id = newId();
    const host = { userId, displayName, photoUrl };
    void submit(hostNewEvent, { ...fields, id, timeZone: viewerZone, host, invited: chosen.people });
    router.replace(`/event/${id}`);
  }

  return (
    <EventForm
      heading="New event"
      submitLabel="Create event"
      timeZone={viewerZone}
      dirty={chosen.ids.length > 0}
      onSave={save}
    >
      <Txt variant="chip">Invite</Txt>
      <FriendPicker selectedIds={chosen.ids} onChange={chosen.setIds} />
    </EventForm>
  );
}
