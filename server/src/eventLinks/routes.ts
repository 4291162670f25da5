import type { Handler } from '../http/handlers';

export const eventLinkHandlers: Handler[] = [];
