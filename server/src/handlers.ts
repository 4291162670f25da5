import { accountHandlers } from './accounts/routes';
import { bringHandlers } from './bring/routes';
import { busyHandlers } from './busy/routes';
import { calendarHandlers } from './calendar/routes';
import { chatHandlers } from './chat/routes';
import { circleHandlers } from './circles/routes';
import { communityHandlers } from './communities/routes';
import { costHandlers } from './costs/routes';
import { eventLinkHandlers } from './eventLinks/routes';
import { eventHandlers } from './events/routes';
import { friendHandlers } from './friends/routes';
import { groupHandlers } from './groups/routes';
import type { Handler } from './http/handlers';
import { ideaHandlers } from './ideas/routes';
import { identityHandlers } from './identities/routes';
import { inboxHandlers } from './inbox/routes';
import { photoHandlers } from './photos/routes';
import { planHandlers } from './plans/routes';
import { statusHandlers } from './statuses/routes';
import { todoHandlers } from './todos/routes';

export const handlers: Handler[] = [
  ...accountHandlers,
  ...bringHandlers,
  ...busyHandlers,
  ...calendarHandlers,
  ...chatHandlers,
  ...circleHandlers,
  ...communityHandlers,
  ...costHandlers,
  ...eventHandlers,
  ...eventLinkHandlers,
  ...friendHandlers,
  ...groupHandlers,
  ...ideaHandlers,
  ...identityHandlers,
  ...inboxHandlers,
  ...photoHandlers,
  ...planHandlers,
  ...statusHandlers,
  ...todoHandlers,
];
