import { z } from 'zod';
import { instant, isoTime, pageAnswer, pageQuery, type RouteTable } from './common';

const notice = z.object({
  id: z.string(),
  kind: z.string(),
  text: z.string(),
  /** The app page that it is about. */
  path: z.string(),
  /** The record that the entry can be answered on, such as the item that I was asked to bring. */
  subjectId: z.string().nullable(),
  read: z.boolean(),
  createdAt: isoTime,
});
export type Notice = z.output<typeof notice>;

export const inboxRoutes = {
  'GET /notifications': {
    summary: 'My inbox, newest first',
    query: z.object(pageQuery),
    answer: z.object({ notifications: z.array(notice), unread: z.number(), ...pageAnswer }),
  },
  'POST /notifications/read': {
    summary: 'Mark my inbox as read up to a time',
    body: z.object({ upTo: instant.optional() }),
  },
} satisfies RouteTable;
