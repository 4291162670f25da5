export { NewIdeaForm as default } from '@/components/ideas/NewIdeaForm';
