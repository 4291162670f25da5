import type { RouteTable } from './common';

export const communityRoutes = {} satisfies RouteTable;
