import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import sharp from 'sharp';
import { expect } from 'vitest';
import { formGroup } from '../../testing/groups';
import { photoForm, plainPicture } from '../../testing/photos';
import { apiAs, evening, signUp } from '../../testing/remote';
import { socketOf } from '../../testing/socket';
import { request } from './processes';

const WRITERS = 6;
const ROUNDS_PER_EVENT = 20;
const ANSWER_LOST_EVERY = 7;

/**
 * Six phones of one person that add and claim items, add expenses, chat and upload photos until `finish`. Like the
 * app, each repeats a write under its key until it is acknowledged. `serverUrl` is asked before every try.
 */
export async function startLoad(serverUrl) {
  const maya = await signUp(serverUrl(), 'Maya');
  const group = await formGroup(null, maya);
  const counts = { acknowledged: 0, unanswered: 0, unavailable: 0 };
  const events = [];
  const said = [];
  let finishing = false;
  let tries = 0;

  async function insist(attempt) {
    for (;;) {
      const reply = await attempt(serverUrl()).catch(() => undefined);
      if (!reply || reply.status === 503) {
        counts[reply ? 'unavailable' : 'unanswered']++;
        await sleep(50);
        continue;
      }
      if (reply.status !== 200) throw new Error(`${reply.status} ${JSON.stringify(reply.body)}`);
      // A kill between commit and answer is rare, so some answers are thrown away as well.
      if (++tries % ANSWER_LOST_EVERY === 0) continue;
      counts.acknowledged++;
      return reply.body;
    }
  }

  function write(method, path, body) {
    const key = randomUUID();
    return insist((url) => request(url, maya, method, path, body, key));
  }

  function say(text) {
    const id = randomUUID();
    return insist(async (url) => {
      const chat = await socketOf(url, maya);
      const frame = await Promise.race([chat.say(group, text, { id }), chat.closed.then(() => undefined)]);
      chat.socket.close();
      const status = frame?.type === 'message' ? 200 : frame?.code === 'unavailable' ? 503 : 500;
      return frame && { status, body: frame };
    });
  }

  async function round(event, label) {
    const path = `/events/${event.id}`;
    const { items } = await write('POST', `${path}/bring-items`, { items: [{ label, quantity: 3 }] });
    await write('PUT', `/bring-items/${items[0].id}/claim`, { quantity: 2 });
    const bill = { payerId: maya.id, participantIds: [maya.id], amountCents: 100, currency: 'EUR' };
    await write('POST', `${path}/expenses`, { ...bill, note: label });
    await say(label);
    said.push(label);
    const picture = await plainPicture(64 + event.labels.length)
      .jpeg()
      .toBuffer();
    const { storageId } = await write('POST', '/photos', photoForm(picture, randomUUID()));
    await write('POST', `${path}/photos`, { storageId });
    event.labels.push(label);
    event.photoIds.push(storageId);
  }

  async function keepWriting(_, writer) {
    let event;
    for (let n = 0; !finishing; n++) {
      if (n % ROUNDS_PER_EVENT === 0) {
        const { id } = await write('POST', '/events', { title: 'Potluck', ...evening(), timeZone: 'UTC' });
        events.push((event = { id, labels: [], photoIds: [] }));
      }
      await round(event, `Dish ${writer}-${n}`);
    }
  }
  const writing = Promise.all(Array.from({ length: WRITERS }, keepWriting));

  async function expectEventStored(api, { id, labels, photoIds }) {
    const { items } = await api.get(`/events/${id}/bring-items`);
    expect(items.map(({ label, remaining }) => [label, remaining])).toEqual(
      labels.map((label) => [label, 1]),
    );
    const { expenses } = await api.get(`/events/${id}/expenses`);
    expect(expenses.map(({ note }) => note).reverse()).toEqual(labels);
    const { photos } = await api.get(`/events/${id}/photos`);
    expect(photos.map(({ storageId }) => storageId).sort()).toEqual([...photoIds].sort());
    for (const [n, photoId] of photoIds.entries()) {
      for (const size of ['', '/thumbnail']) {
        const { status, body } = await request(serverUrl(), maya, 'GET', `/photos/${photoId}${size}`);
        expect(status).toBe(200);
        const { info } = await sharp(body).raw().toBuffer({ resolveWithObject: true });
        if (!size) expect(info.width).toBe(64 + n);
      }
    }
  }

  async function storedMessages(api) {
    const texts = [];
    for (let before = '', more = true; more;) {
      const page = await api.get(`/groups/${group.id}/messages?before=${before}`);
      texts.push(...page.messages.map(({ text }) => text));
      [before, more] = [page.messages[0]?.id, page.more];
    }
    return texts;
  }

  async function untilCounted(what, more) {
    const goal = counts[what] + more;
    while (counts[what] < goal) await Promise.race([writing, sleep(1)]);
  }

  return {
    maya,
    group,
    counts,
    untilCounted,
    /** Lets each writer end its round, then checks that every write is stored exactly once. */
    async finish() {
      finishing = true;
      await writing;
      const api = apiAs(serverUrl(), maya.token);
      for (const event of events) await expectEventStored(api, event);
      expect((await storedMessages(api)).sort()).toEqual(said.sort());
    },
  };
}
