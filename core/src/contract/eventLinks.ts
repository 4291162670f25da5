import type { RouteTable } from './common';

export const eventLinkRoutes = {} satisfies RouteTable;
