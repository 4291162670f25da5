import type { Handler } from '../http/handlers';

export const costHandlers: Handler[] = [];
