import type { SessionAnswer } from '@social-plans/core/contract';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useRead } from '@/hooks/useRead';
import { signInMethodsRead } from '@/store/features/identities';
import { ProviderButton } from './ProviderButton';

/** One for each provider that the server's operator has set up for this platform. */
export function ProviderButtons({
  onSession,
}: {
  onSession(answer: SessionAnswer): Promise<void>;
}): ReactNode {
  return useRead(signInMethodsRead, {})
    .data?.providers.filter(({ platforms }) => platforms.some((platform) => platform === Platform.OS))
    .map((provider) => <ProviderButton key={provider.id} provider={provider} onSession={onSession} />);
}
