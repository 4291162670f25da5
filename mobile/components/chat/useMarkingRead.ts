import type { ChatSummary } from '@social-plans/core/contract';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useClient } from '@/hooks/useClient';
import { markChatRead } from '@/store/features/chat';

function followAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Marks the chat as read while it is in view. */
export function useMarkingRead(chat: ChatSummary | undefined, upToSeq: number): void {
  const { submit } = useClient();
  const inFront = useSyncExternalStore(followAppState, () => AppState.currentState !== 'background');
  const groupId = useIsFocused() && inFront && chat?.unread ? chat.groupId : null;
  // A refused write makes the messages unread again, which must not send it for ever.
  const markedUpTo = useRef(0);
  useEffect(() => {
    if (!groupId || upToSeq <= markedUpTo.current) return;
    markedUpTo.current = upToSeq;
    void submit(markChatRead, { groupId, upToSeq });
  }, [groupId, upToSeq, submit]);
}
