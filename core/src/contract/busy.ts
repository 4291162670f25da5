import type { RouteTable } from './common';

export const busyRoutes = {} satisfies RouteTable;
