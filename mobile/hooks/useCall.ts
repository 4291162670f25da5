import { useState } from 'react';
import type { Failure } from '@/services/http';
import type { Client } from '@/store/client';
import { useClient } from './useClient';

/** For what cannot go on without the server's answer. Everything else is a queued write. */
export function useCall(): { call: Client['call']; busy: boolean; failure: Failure | null } {
  const client = useClient();
  const [state, setState] = useState<{ busy: boolean; failure: Failure | null }>({
    busy: false,
    failure: null,
  });
  const call: Client['call'] = async (route, input, stale) => {
    setState({ busy: true, failure: null });
    const outcome = await client.call(route, input, stale);
    setState({ busy: false, failure: outcome.ok ? null : outcome.failure });
    return outcome;
  };
  return { call, ...state };
}
