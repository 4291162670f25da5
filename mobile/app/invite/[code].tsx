import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { LinkPage } from '@/components/eventLinks/LinkPage';
import { InvitePrompt } from '@/components/friends/InvitePrompt';
import { useRead } from '@/hooks/useRead';
import { inviteOwnerRead } from '@/store/features/friends';

export default function InvitePage(): ReactNode {
  const { code } = useLocalSearchParams<{ code: string }>();
  const read = useRead(inviteOwnerRead, { code });
  return <LinkPage read={read}>{({ user }) => <InvitePrompt user={user} inviteCode={code} />}</LinkPage>;
}
