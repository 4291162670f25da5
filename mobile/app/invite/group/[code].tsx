import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { LinkPage } from '@/components/eventLinks/LinkPage';
import { GroupInvitationCard } from '@/components/groups/GroupInvitationCard';
import { useRead } from '@/hooks/useRead';
import { groupInvitationRead } from '@/store/features/groups';

export default function GroupInvitePage(): ReactNode {
  const { code } = useLocalSearchParams<{ code: string }>();
  const read = useRead(groupInvitationRead, { code });
  return (
    <LinkPage read={read}>
      {(invitation) => <GroupInvitationCard invitation={invitation} code={code} />}
    </LinkPage>
  );
}
