import { openChatSocket } from '../chatSocket';
import type { Cast } from './cast';

const HIKERS_TALK: [who: keyof Cast, text: string][] = [
  ['maya', 'The forecast for Sunday is sun until four. Shall we take the early train?'],
  ['theo', 'Yes, and swim first'],
  ['sam', 'Count me in. Which platform?'],
  ['maya', 'Platform 3, by the bakery'],
  ['lena', "I'll bring the map and a flask of tea ☕"],
];

/** Leaves Theo with three unread messages in the hikers' chat. */
export async function chatAmongHikers(url: string, cast: Cast, groupId: string): Promise<void> {
  for (const [who, text] of HIKERS_TALK) {
    const { ask, socket } = await openChatSocket(url, cast[who]);
    await ask({ type: 'send', groupId, text });
    socket.close();
  }
}
