import type { Handler } from '../http/handlers';

export const groupHandlers: Handler[] = [];
