import type { Handler } from '../http/handlers';

export const circleHandlers: Handler[] = [];
