import type { RouteTable } from './common';

export const circleRoutes = {} satisfies RouteTable;
