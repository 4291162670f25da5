import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import WebSocket from 'ws';

/** A person's socket at /chat, on the server with this URL. It keeps every frame but the hints in `frames`. */
export async function socketOf(url, { token }) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/chat`, {
    headers: { authorization: `Bearer ${token}` },
  });
  const frames = [];
  const topics = [];
  const checks = new Set<() => void>();
  socket.on('message', (data) => {
    const frame = JSON.parse(String(data));
    if (frame.type === 'changed') topics.push(...frame.topics);
    else frames.push(frame);
    checks.forEach((check) => check());
  });
  const closed = new Promise((resolve) => socket.on('close', resolve).on('error', () => undefined));
  await once(socket, 'open');

  /** The first value of `find` that is truthy, now or after a later frame. */
  function until(find) {
    return new Promise((resolve) => {
      const check = () => {
        const found = find();
        if (found && checks.delete(check)) resolve(found);
      };
      checks.add(check);
      check();
    });
  }

  /** Sends a frame, and returns the one that answers it. */
  function ask(frame) {
    const id = frame.id ?? randomUUID();
    const from = frames.length;
    socket.send(JSON.stringify({ ...frame, id }));
    return until(() => frames.slice(from).find((each) => each.id === id));
  }

  const texts = () => frames.filter(({ type }) => type === 'message').map(({ text }) => text);
  return {
    socket,
    frames,
    topics,
    /** Resolves with the close code. */
    closed,
    until,
    ask,
    texts,
    join: (group) => ask({ type: 'join', groupId: group.id }),
    say: (group, text, fields = {}) => ask({ type: 'send', groupId: group.id, text, ...fields }),
    hears: (text) => until(() => texts().includes(text)),
  };
}

/** "Line 1", "Line 2" and so on. */
export const numberedLines = (count, word = 'Line') =>
  Array.from({ length: count }, (_, n) => `${word} ${n + 1}`);
