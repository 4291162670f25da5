import type { RouteTable } from './common';

export const photoRoutes = {} satisfies RouteTable;
