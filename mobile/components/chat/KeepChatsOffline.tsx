import type { ReactNode } from 'react';
import { useRead } from '@/hooks/useRead';
import { chatsRead } from '@/store/features/chat';
import { KeepChatOffline } from './KeepChatOffline';

const CHATS_KEPT_OFFLINE = 5;

/** Holds the latest page of my most recently active chats, so that they open with no signal. */
export function KeepChatsOffline(): ReactNode {
  const chats = useRead(chatsRead, {}).data?.chats.filter(({ lastMessage }) => lastMessage) ?? [];
  return chats
    .slice(0, CHATS_KEPT_OFFLINE)
    .map(({ groupId }) => <KeepChatOffline key={groupId} id={groupId} />);
}
