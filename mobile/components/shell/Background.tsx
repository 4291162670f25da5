import type { ReactNode } from 'react';
import { useLocalReminders } from '@/hooks/useLocalReminders';
import { useOptionalMe } from '@/hooks/useMe';
import { useKeepFresh, useRead } from '@/hooks/useRead';
import { useRefusalToasts } from '@/hooks/useRefusalToasts';
import { bagRead } from '@/store/features/bring';
import { eventsRead } from '@/store/features/events';
import { KeepEventOffline } from './KeepEventOffline';
import { KeepMemberDataOffline } from './KeepMemberDataOffline';

const EVENTS_KEPT_OFFLINE = 20;

/** Works while someone is signed in, whichever page is open. It holds the reads that must open with no signal. */
export function Background(): ReactNode {
  const isMember = useOptionalMe()?.kind === 'member';
  useRefusalToasts();
  useLocalReminders();
  useKeepFresh(bagRead, {});
  const events = useRead(eventsRead, { when: 'upcoming' }).data?.events ?? [];
  return (
    <>
      {events.slice(0, EVENTS_KEPT_OFFLINE).map(({ id }) => (
        <KeepEventOffline key={id} id={id} />
      ))}
      {isMember && <KeepMemberDataOffline />}
    </>
  );
}
