import type { Todo, TodoList } from '@social-plans/core/contract';
import { useState, type ReactNode } from 'react';
import { useClient } from '@/hooks/useClient';
import { useMe } from '@/hooks/useMe';
import { editTodo, type TodoFields } from '@/store/features/todos';
import { goBack } from '@/utils/navigation';
import { TodoForm } from './TodoForm';

function changesFrom(
  before: Todo,
  { title, dueAt, listId, groupId, mode, assignee }: TodoFields,
): Partial<TodoFields> {
  const keepsHolder = mode === before.mode && (!assignee || assignee.userId === before.assigneeId);
  return {
    ...(title !== before.title && { title }),
    ...(dueAt !== before.dueAt && { dueAt }),
    ...(listId !== before.listId && { listId, groupId }),
    ...(!keepsHolder && { mode, assignee }),
  };
}

export function EditTodoForm({ todo, lists }: { todo: Todo; lists: TodoList[] }): ReactNode {
  const { submit } = useClient();
  const me = useMe();
  const [before] = useState(todo);

  function save(fields: TodoFields): void {
    void submit(editTodo, { id: before.id, title: before.title, changes: changesFrom(before, fields) });
    goBack();
  }

  return (
    <TodoForm
      title="Edit to-do"
      submitLabel="Save"
      start={before}
      lists={lists}
      withinGroupId={before.creatorId === me.id ? null : before.groupId}
      onSave={save}
    />
  );
}
