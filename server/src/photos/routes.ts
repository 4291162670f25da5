import type { Handler } from '../http/handlers';

export const photoHandlers: Handler[] = [];
