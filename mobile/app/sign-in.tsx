import type { SessionAnswer } from '@social-plans/core/contract';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { EmailForm } from '@/components/account/EmailForm';
import { Welcome } from '@/components/account/Welcome';
import { Button } from '@/components/ui/Button';
import { Page } from '@/components/ui/Page';
import { Scroll } from '@/components/ui/Scroll';
import { useClient } from '@/hooks/useClient';
import { useOptionalMe } from '@/hooks/useMe';
import { goBack, ownPage } from '@/utils/navigation';

export default function SignInPage(): ReactNode {
  const { next, create } = useLocalSearchParams<{ next?: string; create?: string }>();
  const client = useClient();
  const me = useOptionalMe();
  const [entered, setEntered] = useState<SessionAnswer['user'] | null>(null);
  const account = entered ?? (me?.kind === 'member' ? me : null);

  async function enter(answer: SessionAnswer): Promise<void> {
    await client.signIn(answer);
    setEntered(answer.user);
  }

  if (account)
    return (
      <Redirect
        href={account.handle ? ownPage(next) : { pathname: '/setup', params: next ? { next } : {} }}
      />
    );
  return (
    <Page ground="night">
      <StatusBar style="light" />
      <Scroll contentContainerStyle={styles.centred}>
        <Welcome guestName={me?.displayName} />
        <EmailForm startsOnCreate={create === '1'} onSession={enter} />
        {me && <Button kind="dim" label="Stay a guest" onPress={goBack} />}
      </Scroll>
    </Page>
  );
}

const styles = StyleSheet.create({ centred: { flexGrow: 1, justifyContent: 'center' } });
