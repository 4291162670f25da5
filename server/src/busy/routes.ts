import type { Handler } from '../http/handlers';

export const busyHandlers: Handler[] = [];
