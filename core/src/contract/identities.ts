import type { RouteTable } from './common';

export const identityRoutes = {} satisfies RouteTable;
