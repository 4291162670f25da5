import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useClient } from '@/hooks/useClient';
import { useMe } from '@/hooks/useMe';
import { startGroup, type GroupFields } from '@/store/features/groups';
import { newId } from '@/utils/newId';
import { GroupForm } from './GroupForm';

export function NewGroupForm(): ReactNode {
  const { submit } = useClient();
  const { id: userId, displayName, photoUrl } = useMe();

  function save(fields: GroupFields): void {
    const id = newId();
    void submit(startGroup, { id, fields, founder: { userId, displayName, photoUrl } });
    router.replace(`/group/${id}`);
  }

  return <GroupForm heading="New group" submitLabel="Create group" onSave={save} />;
}
