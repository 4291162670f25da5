import type { Notice } from '@social-plans/core/contract';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useClient } from '@/hooks/useClient';
import { markInboxRead } from '@/store/features/inbox';

/** Marks the inbox as read while it is in view, and returns the ids that were new on this visit. */
export function useNewNotices(notices: Notice[]): string[] {
  const { submit } = useClient();
  const focused = useIsFocused();
  const [newIds, setNewIds] = useState<string[]>([]);
  const unread = notices.filter(({ read }) => !read);
  const arrived = unread.map(({ id }) => id).filter((id) => !newIds.includes(id));
  if (arrived.length > 0) setNewIds([...newIds, ...arrived]);

  const upTo = unread[0]?.createdAt;
  // A refused write makes the entries unread again, which must not send it for ever.
  const markedUpTo = useRef('');
  useEffect(() => {
    if (!focused || !upTo || upTo === markedUpTo.current) return;
    markedUpTo.current = upTo;
    void submit(markInboxRead, { upTo });
  }, [focused, upTo, submit]);
  return newIds;
}
