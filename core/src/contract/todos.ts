import type { RouteTable } from './common';

export const todoRoutes = {} satisfies RouteTable;
