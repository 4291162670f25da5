import { createContext, use } from 'react';
import type { Client } from '@/store/client';

export const ClientContext = createContext<Client | null>(null);

/** The data layer. `useClient().submit(write, input)` is how a screen changes anything. */
export function useClient(): Client {
  return use(ClientContext)!;
}
