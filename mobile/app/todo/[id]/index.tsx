import type { ReactNode } from 'react';
import { TodoPage } from '@/components/todos/TodoPage';
import { TodoOfRoute } from '@/components/todos/TodoOfRoute';

export default function TodoRoute(): ReactNode {
  return <TodoOfRoute>{(todo, lists) => <TodoPage todo={todo} lists={lists} />}</TodoOfRoute>;
}
