export { NewEventForm as default } from '@/components/events/NewEventForm';
