import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { formGroup } from '../../../server/src/testing/groups';
import { numberedLines, socketOf } from '../../../server/src/testing/socket';
import { testWorld } from '../../../server/src/testing/world';
import { recentMessagesRead } from '../features/chat';
import { eventually, NO_ANSWER, phoneOf } from '../testing/phone';
import { draftFor } from './drafts';
import { joinRuns } from './runs';
import { openTranscript } from './transcript';

const world = testWorld();

/** Sam has the chat open on a phone, and Maya writes to it. */
async function openChat(earlierLines = []) {
  const [maya, sam] = await world.friends('Maya', 'Sam');
  const group = await formGroup(world, maya, [sam]);
  const mayas = await socketOf(world.server.url, maya);
  const write = (lines) => Promise.all(lines.map((line) => mayas.say(group, line)));
  const earlier = await write(earlierLines);
  const phone = await phoneOf(world, sam);
  await phone.open(recentMessagesRead, { id: group.id });
  const recent = phone.sees(recentMessagesRead, { id: group.id });
  const transcript = openTranscript(phone.client, group.id, recent, randomUUID);
  onTestFinished(transcript.follow(() => undefined));
  await eventually(() => expect(phone.client.store.getState().connection.socketOpen).toBe(true));
  const shows = (lines) =>
    eventually(() => expect(transcript.view().messages.map(({ text }) => text)).toEqual(lines));
  return { maya, group, phone, transcript, earlier, write, shows };
}

test('whatever pages arrive in whatever order, the held messages have no gap, repeat or undone deletion', () => {
  const page = fc.record({
    from: fc.integer({ min: 1, max: 40 }),
    length: fc.nat(15),
    deleted: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(page), (pages) => {
      let held = [];
      for (const { from, length, deleted } of pages) {
        const before = held;
        held = joinRuns(
          held,
          Array.from({ length }, (_, n) => ({ seq: from + n, deleted, sender: {} })),
        );
        expect(held.map(({ seq }) => seq)).toEqual(held.map((_, n) => held[0].seq + n));
        for (const old of before) expect(held[old.seq - held[0].seq]).toMatchObject(old.deleted ? old : {});
      }
    }),
  );
});

test('after a lost connection it catches up over several pages, also when a request fails', async () => {
  const { phone, write, shows } = await openChat(['Hello']);
  phone.setOnline(false);
  const missed = numberedLines(230);
  await write(missed);
  let catchUps = 0;
  phone.network = (request, send) =>
    request.url.includes('after=') && ++catchUps === 2 ? NO_ANSWER : send(request);
  phone.setOnline(true);
  await shows(['Hello', ...missed]);
  await write(['Live again']);
  await shows(['Hello', ...missed, 'Live again']);
});

test('older pages load, and a deletion among them is seen live or after a reconnection', async () => {
  const lines = numberedLines(70);
  const { maya, phone, transcript, earlier, shows } = await openChat(lines);
  await shows(lines.slice(20));
  await transcript.loadOlder();
  await maya.delete(`/messages/${earlier[0].id}`);
  await shows(['', ...lines.slice(1)]);
  phone.setOnline(false);
  await maya.delete(`/messages/${earlier[1].id}`);
  phone.setOnline(true);
  await shows(['', '', ...lines.slice(2)]);
});

test('a message that fails stays in the draft, and sending it again makes one message', async () => {
  const { group, phone, shows } = await openChat();
  const draft = draftFor(phone.client, group.id, randomUUID);
  draft.edit({ text: 'Only once' });
  const first = draft.send();
  phone.setOnline(false);
  await first;
  expect(draft.view()).toMatchObject({ text: 'Only once', problem: expect.stringMatching(/^Not sent/) });

  phone.setOnline(true);
  await shows(['Only once']);
  await draft.send();
  expect(draft.view()).toMatchObject({ text: '', problem: null });
  draft.edit({ text: 'Only once' });
  await draft.send();
  await shows(['Only once', 'Only once']);
  expect((await phone.person.get(`/groups/${group.id}/messages`)).messages).toHaveLength(2);
});

test('a message that seemed to fail leaves the draft when it shows up in the chat', async () => {
  const { group, phone, transcript, shows } = await openChat();
  const draft = draftFor(phone.client, group.id, randomUUID);
  draft.edit({ text: 'Did it go?' });
  const sending = draft.send();
  phone.setOnline(true);
  await sending;
  expect(draft.view().text).toBe('Did it go?');
  await shows(['Did it go?']);
  draft.reconcile(transcript.view().messages);
  expect(draft.view()).toMatchObject({ text: '', problem: null });
});

test('a draft outlives a restart, is still sent only once, and goes with signing out', async () => {
  const { group, phone } = await openChat();
  const sent = async () => (await phone.person.get(`/groups/${group.id}/messages`)).messages;
  const first = draftFor(phone.client, group.id, randomUUID);
  first.edit({ text: 'Half a thought' });
  const sending = first.send();
  phone.setOnline(true);
  await sending;
  await eventually(async () => expect(await sent()).toHaveLength(1));

  await phone.restart();
  const draft = draftFor(phone.client, group.id, randomUUID);
  await eventually(() => expect(draft.view().text).toBe('Half a thought'));
  await eventually(() => expect(phone.client.store.getState().connection.socketOpen).toBe(true));
  await draft.send();
  expect([draft.view().text, (await sent()).length]).toEqual(['', 1]);

  draft.edit({ text: 'A secret' });
  await phone.client.signOut();
  expect([...phone.disk.keys()]).toEqual([]);
});
