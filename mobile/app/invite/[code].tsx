import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { InvitePrompt } from '@/components/friends/InvitePrompt';
import { Loaded } from '@/components/ui/Loaded';
import { Page } from '@/components/ui/Page';
import { Scroll } from '@/components/ui/Scroll';
import { useRead } from '@/hooks/useRead';
import { inviteOwnerRead } from '@/store/features/friends';

export default function InvitePage(): ReactNode {
  const { code } = useLocalSearchParams<{ code: string }>();
  const read = useRead(inviteOwnerRead, { code });
  return (
    <Page>
      <Scroll contentContainerStyle={styles.centred}>
        <Loaded read={read}>{({ user }) => <InvitePrompt user={user} inviteCode={code} />}</Loaded>
      </Scroll>
    </Page>
  );
}

const styles = StyleSheet.create({ centred: { flexGrow: 1, justifyContent: 'center' } });
