import type { ReactNode } from 'react';
import { EditTodoForm } from '@/components/todos/EditTodoForm';
import { TodoOfRoute } from '@/components/todos/TodoOfRoute';

export default function EditTodoRoute(): ReactNode {
  return <TodoOfRoute>{(todo, lists) => <EditTodoForm todo={todo} lists={lists} />}</TodoOfRoute>;
}
