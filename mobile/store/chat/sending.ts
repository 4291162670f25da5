import type { ServerFrame } from '@social-plans/core/contract';
import type { Client } from '../client';

const ANSWER_WAIT_MS = 15_000;
const NO_ANSWER = 'The connection was lost. Try again.';

export interface Outgoing {
  /** Stays the same when it is sent again, so that a lost answer cannot make two messages. */
  id: string;
  groupId: string;
  text: string;
  imageStorageId?: string;
}

/** Resolves with null once the server has stored the message, otherwise with the reason. */
export function postToChat(client: Client, outgoing: Outgoing): Promise<string | null> {
  return new Promise((resolve) => {
    const { socket } = client.current();
    if (!socket?.send({ type: 'send', ...outgoing })) return resolve(NO_ANSWER);

    // A socket that stays silent has lost its network without noticing.
    const timer = setTimeout(() => {
      settle(NO_ANSWER);
      if (client.current().socket === socket) socket.reconnect();
    }, ANSWER_WAIT_MS);
    const stopHearing = client.listen((news) => {
      if (news.type !== 'frame' || news.frame.id !== outgoing.id) return;
      const frame = news.frame as ServerFrame;
      settle(frame.type === 'error' ? frame.message : null);
    });
    const stopWatching = client.store.subscribe(() => {
      if (!client.store.getState().connection.socketOpen) settle(NO_ANSWER);
    });

    function settle(problem: string | null): void {
      clearTimeout(timer);
      stopHearing();
      stopWatching();
      resolve(problem);
    }
  });
}
