import { execFileSync, spawnSync } from 'node:child_process';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { photoForm, plainPicture } from '../testing/photos';
import { evening } from '../testing/remote';
import { numberedLines, socketOf } from '../testing/socket';
import { postgresUrl, testWorld } from '../testing/world';
import { startLoad } from './testing/load';
import { installation, request, UNAVAILABLE } from './testing/processes';

// Linux has it. A limit of 0 makes every write to a file fail, also to the log.
const hasPrlimit = !spawnSync('prlimit', ['--version']).error;
const limitFiles = ({ child }, bytes) => execFileSync('prlimit', [`--pid=${child.pid}`, `--fsize=${bytes}:`]);

test.runIf(hasPrlimit)(
  'a full disk gives 503 and loses nothing, and the server recovers',
  async (context) => {
    const server = await (await installation(context)).serve();
    const load = await startLoad(() => server.url);
    const { maya, group } = load;
    const chat = await socketOf(server.url, maya);
    await load.untilCounted('acknowledged', 30);

    limitFiles(server, 0);
    await load.untilCounted('unavailable', 12);
    const photo = photoForm(await plainPicture().jpeg().toBuffer());
    expect(await request(server.url, maya, 'POST', '/photos', photo)).toEqual(UNAVAILABLE);
    if (!postgresUrl) {
      const event = { title: 'Picnic', ...evening(), timeZone: 'UTC' };
      expect(await request(server.url, maya, 'POST', '/events', event)).toEqual(UNAVAILABLE);
      expect(await chat.say(group, 'Anyone?')).toMatchObject({ type: 'error', code: 'unavailable' });
    }
    expect((await maya.get('/me')).displayName).toBe('Maya');

    limitFiles(server, 'unlimited');
    await load.finish();
    expect(load.counts.unanswered).toBe(0);
    expect(await chat.say(group, 'Back again')).toMatchObject({ type: 'message' });
    await maya.patch('/me', { displayName: 'Maya R' });
    await chat.until(() => chat.topics.includes('me'));
  },
);

describe.skipIf(postgresUrl)('when SQLite fills up in the middle of a shared commit', () => {
  const world = testWorld({ LOG_LEVEL: 'silent' });

  // SQLite undoes only the statement when it stores many rows, and else the whole transaction.
  test.for([
    ['one large write', [1, 900, 1]],
    ['many small writes', Array(100).fill(1)],
  ])('exactly the acknowledged writes are stored (%s)', async ([, sizes]) => {
    const maya = await world.member('Maya');
    const path = `/events/${(await world.event(maya)).id}/bring-items`;
    const add = (count, write) => {
      const items = numberedLines(count, `Dish ${write}`).map((label) => ({ label, note: 'x'.repeat(200) }));
      return maya.send('POST', path, { items });
    };
    // SQLite takes this as the file's present size.
    await sql`pragma max_page_count = 1`.execute(world.db);
    const replies = await Promise.all(sizes.map(add));
    await sql`pragma max_page_count = 1000000`.execute(world.db);

    const refused = replies.filter(({ status }) => status !== 200);
    expect(refused).not.toEqual([]);
    expect(refused).toMatchObject(refused.map(() => UNAVAILABLE));
    const idsOf = (items) => items.map(({ id }) => id).sort();
    const acknowledged = replies.flatMap(({ body }) => body.items ?? []);
    expect(idsOf((await maya.get(path)).items)).toEqual(idsOf(acknowledged));
    expect((await add(500, 'later')).status).toBe(200);
  });
});
