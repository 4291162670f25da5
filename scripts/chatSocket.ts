import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { ServerFrame } from '@social-plans/core/contract';
import WebSocket from 'ws';
import type { Caller } from './api';

export interface ChatSocket {
  socket: WebSocket;
  /** Sends a frame and waits for its answer. Throws if that is an error. */
  ask(frame: object): Promise<void>;
}

/** A socket at /chat, for the demo and the benchmark. */
export async function openChatSocket(url: string, { token }: Caller): Promise<ChatSocket> {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/chat`, {
    headers: { authorization: `Bearer ${token}` },
  });
  await once(socket, 'open');
  return {
    socket,
    ask: (frame) =>
      new Promise((resolve, reject) => {
        const id = randomUUID();
        socket.on('message', function hear(data) {
          const answer = JSON.parse(String(data)) as ServerFrame;
          if (!('id' in answer) || answer.id !== id) return;
          socket.off('message', hear);
          if (answer.type === 'error') reject(new Error(answer.message));
          else resolve();
        });
        socket.send(JSON.stringify({ ...frame, id }));
      }),
  };
}
