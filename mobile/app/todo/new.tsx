export { NewTodoForm as default } from '@/components/todos/NewTodoForm';
