import type { Answer } from '@social-plans/core/contract';
import { useEffect } from 'react';
import { useClient } from '@/hooks/useClient';
import { useRead, type ReadResult } from '@/hooks/useRead';
import { todosRead } from '@/store/features/todos';

/** The views share one paged read, so it is followed until the done ones begin. */
export function useUnfinishedTodos(): ReadResult<Answer<'GET /todos'>> {
  const client = useClient();
  const read = useRead(todosRead, {});
  const unfinishedBeyond = read.data?.todos.at(-1)?.state === 'done' ? null : read.data?.nextCursor;
  useEffect(() => {
    if (unfinishedBeyond) client.current().reads.loadMore({ route: todosRead.route, args: {} });
  }, [client, unfinishedBeyond]);
  return read;
}
