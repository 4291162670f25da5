import type { Handler } from '../http/handlers';

export const calendarHandlers: Handler[] = [];
