import { defineRead } from '../definitions';

export const inboxRead = defineRead('GET /notifications', {
  topics: () => ['inbox'],
  pagedBy: 'notifications',
});
