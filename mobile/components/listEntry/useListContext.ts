import type { ListContext } from '@social-plans/core/bring/text/types';
import type { BringList, EventDetail } from '@social-plans/core/contract';
import { useMemo } from 'react';
import { useMe } from '@/hooks/useMe';

export interface ListProps {
  event: EventDetail;
  list: BringList;
}

export function useListContext({ event, list: { items } }: ListProps): ListContext {
  const myId = useMe().id;
  return useMemo(() => ({ event, items, myId }), [event, items, myId]);
}
