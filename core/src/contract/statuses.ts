import type { RouteTable } from './common';

export const statusRoutes = {} satisfies RouteTable;
