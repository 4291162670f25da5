import { accountHandlers } from './accounts/routes';
import { bringHandlers } from './bring/routes';
import { eventLinkHandlers } from './eventLinks/routes';
import { eventHandlers } from './events/routes';
import { friendHandlers } from './friends/routes';
import type { Handler } from './http/handlers';
import { inboxHandlers } from './inbox/routes';
import { planHandlers } from './plans/routes';

export const handlers: Handler[] = [
  ...accountHandlers,
  ...bringHandlers,
  ...eventLinkHandlers,
  ...eventHandlers,
  ...friendHandlers,
  ...inboxHandlers,
  ...planHandlers,
];
