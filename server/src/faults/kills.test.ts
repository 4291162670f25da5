import fc from 'fast-check';
import { expect, test } from 'vitest';
import { signUp } from '../testing/remote';
import { postgresUrl } from '../testing/world';
import { startLoad } from './testing/load';
import { installation } from './testing/processes';

const KILLS = Number(process.env.KILLS ?? 3);

test(
  `after ${KILLS} kills under load, every acknowledged write and photo is stored exactly once`,
  { timeout: 60_000 + KILLS * 20_000 },
  async (context) => {
    const { serve } = await installation(context);
    let server = await serve();
    const load = await startLoad(() => server.url);
    for (const writes of fc.sample(fc.noBias(fc.integer({ min: 10, max: 80 })), KILLS)) {
      await load.untilCounted('acknowledged', writes);
      await server.signal('SIGKILL');
      server = await serve();
    }
    await load.finish();
    expect(load.counts.unanswered).toBeGreaterThanOrEqual(KILLS);
    if (process.env.KILLS) console.log(`${KILLS} kills, ${load.counts.acknowledged} acknowledged writes`);
  },
);

test.skipIf(postgresUrl)('a SQLite folder refuses a second server, and lets commands in', async (context) => {
  const { serve, run } = await installation(context);
  const maya = await signUp((await serve()).url, 'Maya');
  const reset = run('reset-password', maya.email);
  await expect(serve()).rejects.toThrow(/Another Social Plans server is using/);
  expect([await reset.exitCode, reset.log()]).toEqual([0, expect.stringMatching(/^http/)]);
  expect((await maya.patch('/me', { displayName: 'Maya R' })).displayName).toBe('Maya R');
});
