import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query';
import { addressOf, type Failure } from '@/services/http';

export interface ReadAddress {
  route: string;
  args: object;
}

/** What the server last said: the answer, or that there is none for me. */
export interface Confirmed {
  value?: unknown;
  refusal?: Failure;
}

export type Fetched = { data: Confirmed } | { error: Failure };

/** Stands for an answer that a confirmed write overtook. It is fetched again and never shown. */
export const OVERTAKEN: Failure = { status: 0, code: 'overtaken', message: '' };

export interface ThunkExtra {
  fetchRead(address: ReadAddress): Promise<Fetched>;
}

export function readKey({ route, args }: ReadAddress): string {
  return addressOf(route, args).url;
}

// Entries carry no tags and never expire, because RTK Query deletes the unwatched ones that we need offline.
export const serverApi = createApi({
  reducerPath: 'server',
  baseQuery: fakeBaseQuery<Failure>(),
  keepUnusedDataFor: Infinity,
  serializeQueryArgs: ({ queryArgs }) => readKey(queryArgs as ReadAddress),
  endpoints: (build) => ({
    read: build.query<Confirmed, ReadAddress>({
      queryFn: (address, { extra }) => (extra as ThunkExtra).fetchRead(address),
    }),
  }),
});
