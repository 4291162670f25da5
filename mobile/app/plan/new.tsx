export { NewPlanForm as default } from '@/components/plans/NewPlanForm';
