import { useKeepFresh } from '@/hooks/useRead';
import { recentMessagesRead } from '@/store/features/chat';

export function KeepChatOffline({ id }: { id: string }): null {
  useKeepFresh(recentMessagesRead, { id });
  return null;
}
