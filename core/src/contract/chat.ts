import type { RouteTable } from './common';

export const chatRoutes = {} satisfies RouteTable;
