import type { RouteTable } from './common';

export const groupRoutes = {} satisfies RouteTable;
