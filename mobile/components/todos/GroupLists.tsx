import type { ReactNode } from 'react';
import { TodoBoard } from './TodoBoard';

export function GroupLists({ groupId }: { groupId: string }): ReactNode {
  return (
    <TodoBoard
      inGroup
      view={{
        empty: 'No lists yet. Start one, and members claim what needs doing.',
        showsList: ({ ownerId }) => ownerId === groupId,
      }}
    />
  );
}
