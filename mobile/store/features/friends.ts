import { defineRead } from '../definitions';

export const friendsRead = defineRead('GET /friendships', { topics: () => ['friends'] });
