import type { RouteTable } from './common';

export const costRoutes = {} satisfies RouteTable;
