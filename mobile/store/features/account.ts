import { defineRead } from '../definitions';

export const meRead = defineRead('GET /me', { topics: () => ['me'] });
