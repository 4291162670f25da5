import type { RouteTable } from './common';

export const ideaRoutes = {} satisfies RouteTable;
