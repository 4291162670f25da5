import type { Answer, ReadRoute } from '@social-plans/core/contract';
import { useEffect, useMemo } from 'react';
import type { ReadArgs, ReadDefinition } from '@/store/definitions';
import { useAppSelector } from '@/store/hooks';
import type { ReadAddress } from '@/store/slices/server';
import { viewSelector, type ReadView } from '@/store/view';
import { useClient } from './useClient';

export interface ReadResult<Data> extends ReadView<Data> {
  reload(): void;
  /** Fetches the next page of a paged read, if there is one. */
  loadMore(): void;
}

const SKIPPED: ReadView<never> = { data: undefined, failure: null };

/** Fetches a read and keeps it fresh while mounted, without showing it. Null arguments skip it. */
export function useKeepFresh<R extends ReadRoute>(
  { route }: ReadDefinition<R>,
  args: ReadArgs<R> | null,
): ReadAddress | null {
  const client = useClient();
  const generation = useAppSelector((state) => state.session.generation);
  const argsJson = args && JSON.stringify(args);
  const address = useMemo(() => (argsJson ? { route, args: JSON.parse(argsJson) } : null), [route, argsJson]);
  useEffect(
    () => (address ? client.current().reads.watch(address) : undefined),
    [client, address, generation],
  );
  return address;
}

/** A server read, kept fresh while mounted, with my pending writes laid over it. Null arguments skip it. */
export function useRead<R extends ReadRoute>(
  read: ReadDefinition<R>,
  args: ReadArgs<R> | null,
): ReadResult<Answer<R>> {
  const client = useClient();
  const address = useKeepFresh(read, args);
  const select = useMemo(() => (address ? viewSelector(address) : () => SKIPPED), [address]);
  return {
    ...(useAppSelector(select) as ReadView<Answer<R>>),
    reload: () => address && client.current().reads.reload(address),
    loadMore: () => address && client.current().reads.loadMore(address),
  };
}
