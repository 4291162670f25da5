import { fileURLToPath } from 'node:url';
import { expect, onTestFinished, test } from 'vitest';
import { spawnServer } from '../../server/src/testing/remote';
import { enter, SAMPLE_PASSWORD } from '../api';
import { loadSamples } from './load';

test('the printed sign-in opens a potluck with a drop-out, and plans to vote on', async () => {
  const server = await spawnServer(fileURLToPath(new URL('../..', import.meta.url)));
  onTestFinished(server.stop);
  await loadSamples(server.url);

  const theo = await enter(server.url, 'POST /auth/email', {
    email: 'theo@example.com',
    password: SAMPLE_PASSWORD,
  });
  const { events } = await theo.call('GET /events');
  expect(events.map(({ title }) => title)).toEqual(['Garden potluck', 'Lake camping']);
  const list = await theo.call(`GET /events/${events[0].id}/bring-items`);
  expect(list.headcount).toBe(12);
  expect(list.dropOuts).toMatchObject([{ displayName: 'Jo' }]);
  expect((await theo.call('GET /plans')).plans).toHaveLength(2);
});
