import { defineRead } from '../definitions';

export const eventsRead = defineRead('GET /events', { topics: () => ['event', 'bring'], pagedBy: 'events' });
export const eventRead = defineRead('GET /events/:id', { topics: ({ id }) => [`event:${id}`] });
