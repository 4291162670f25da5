import { useOptionalMe } from '@/hooks/useMe';
import { useRead } from '@/hooks/useRead';
import { chatsRead } from '@/store/features/chat';

/** The unread messages of one group, or of all of mine. */
export function useUnreadMessages(groupId?: string): number {
  const chats = useRead(chatsRead, useOptionalMe()?.kind === 'member' ? {} : null).data?.chats ?? [];
  return chats.reduce((sum, chat) => (!groupId || chat.groupId === groupId ? sum + chat.unread : sum), 0);
}
