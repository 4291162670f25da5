import type { RouteTable } from './common';

export const planRoutes = {} satisfies RouteTable;
