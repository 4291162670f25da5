import type { Handler } from '../http/handlers';

export const ideaHandlers: Handler[] = [];
