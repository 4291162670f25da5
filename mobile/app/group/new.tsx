export { NewGroupForm as default } from '@/components/groups/NewGroupForm';
