import type { Handler } from '../http/handlers';

export const statusHandlers: Handler[] = [];
