import { once } from 'node:events';
import { Agent, request as httpRequest } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { apiAs, signUp } from '../testing/remote';
import { socketOf } from '../testing/socket';
import { installation } from './testing/processes';

/** A request that the server has begun to handle, on a kept-alive connection, and whose body is still to come. */
async function begunRename(url, { token }, displayName) {
  const sent = httpRequest(`${url}/me`, {
    method: 'PATCH',
    agent: new Agent({ keepAlive: true }),
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json', expect: '100-continue' },
  });
  const status = once(sent, 'response').then(
    ([reply]) => reply.resume().statusCode,
    () => 'cut off',
  );
  await once(sent, 'continue');
  const disconnected = new Promise((resolve) => sent.socket.once('close', resolve));
  return { status, disconnected, complete: () => (sent.end(JSON.stringify({ displayName })), status) };
}

test('SIGTERM closes the sockets, answers the requests under way and cuts off what stalls', async (context) => {
  const { serve } = await installation(context);
  const server = await serve();
  const maya = await signUp(server.url, 'Maya');
  const [chat, asleep] = [await socketOf(server.url, maya), await socketOf(server.url, maya)];
  asleep.socket.pause();
  const [first, second, stalled] = await Promise.all(
    ['First', 'Second', 'Stalled'].map((name) => begunRename(server.url, maya, name)),
  );

  const exitCode = server.signal('SIGTERM');
  expect(await chat.closed).toBe(1012);
  await expect(maya.get('/me')).rejects.toThrow();
  expect(await first.complete()).toBe(200);
  await first.disconnected;
  expect(await second.complete()).toBe(200);

  expect(await stalled.status).toBe('cut off');
  // Left to ws, the unresponsive socket would keep the process for another 22 seconds.
  expect(await Promise.race([exitCode, sleep(15_000, 'still running', { ref: false })])).toBe(0);
  const next = await serve();
  expect((await apiAs(next.url, maya.token).get('/me')).displayName).toBe('Second');
});
