import { useEffect, useState, useSyncExternalStore } from 'react';
import { useClient } from '@/hooks/useClient';
import { openTranscript, type MessagePage, type TranscriptView } from '@/store/chat/transcript';
import { newId } from '@/utils/newId';

/** A chat's messages, live, starting from its latest page. */
export function useTranscript(groupId: string, recent: MessagePage): TranscriptView & { loadOlder(): void } {
  const client = useClient();
  const [transcript] = useState(() => openTranscript(client, groupId, recent, newId));
  const view = useSyncExternalStore(transcript.follow, transcript.view);
  useEffect(() => transcript.absorb(recent.messages), [transcript, recent]);
  return { ...view, loadOlder: transcript.loadOlder };
}
