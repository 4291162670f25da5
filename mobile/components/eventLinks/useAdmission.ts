import type { Admission } from '@social-plans/core/contract';
import { router } from 'expo-router';
import { useClient } from '@/hooks/useClient';

/** Opens the event that a link has admitted me to, in the session that came with it. */
export function useAdmission(): (admission: Admission, tab: 'bring' | 'info' | 'rsvp') => Promise<void> {
  const client = useClient();
  return async (admission, tab) => {
    if (admission.token !== client.current().credentials?.token) await client.signIn(admission);
    router.replace(`/event/${admission.eventId}?tab=${tab}`);
  };
}
