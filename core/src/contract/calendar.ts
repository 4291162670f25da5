import type { RouteTable } from './common';

export const calendarRoutes = {} satisfies RouteTable;
