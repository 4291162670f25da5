import { defineRead } from '../definitions';

export const signInMethodsRead = defineRead('GET /auth/methods', { topics: () => [] });
