import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { EditTodoForm } from '@/components/todos/EditTodoForm';
import { NewTodoForm } from '@/components/todos/NewTodoForm';
import { TodoOfRoute } from '@/components/todos/TodoOfRoute';
import { TodoPage } from '@/components/todos/TodoPage';

/** Also `/todo/new` and `?edit=1`: a form that two routes share would load with every web page. */
export default function TodoRoute(): ReactNode {
  const { id, edit } = useLocalSearchParams<{ id: string; edit?: string }>();
  if (id === 'new') return <NewTodoForm />;
  const Screen = edit ? EditTodoForm : TodoPage;
  return <TodoOfRoute>{(todo, lists) => <Screen todo={todo} lists={lists} />}</TodoOfRoute>;
}
