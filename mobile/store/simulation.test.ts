import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { testWorld } from '../../server/src/testing/world';
import { addItems, claimItem, deleteItem, editItem, packItem } from './features/bring';
import { eventually, NO_ANSWER } from './testing/phone';
import { potluckOnPhones } from './testing/potluck';

const world = testWorld();
const NAMES = ['Maya', 'Sam', 'Priya', 'Jo', 'Alex'];
const SEEDS = Array.from({ length: Number(process.env.SYNC_SEEDS ?? 8) }, (_, index) => index + 1);

const NETWORKS = {
  fine: (request, send) => send(request),
  losesRequest: () => NO_ANSWER,
  losesReply: (request, send) => send(request).then(() => NO_ANSWER),
  repeats: (request, send) => Promise.all([send(request), send(request)]).then(([, second]) => second),
  slowReply: (request, send) => send(request).then((outcome) => pause(25, outcome)),
};

const step = fc.record({
  who: fc.nat(NAMES.length - 1),
  action: fc.constantFrom(
    'add',
    'add',
    'claim',
    'claim',
    'claim',
    'pack',
    'rename',
    'delete',
    'signal',
    'restart',
  ),
  number: fc.nat(100),
  wait: fc.nat(8),
});

test.each(SEEDS)(
  'on a bad network every phone ends equal to the server, with no write lost or doubled (seed %i)',
  async (seed) => {
    const { eventId, listUrl, phones } = await potluckOnPhones(world, NAMES, [
      { label: 'Ice', quantity: 3 },
      { label: 'Cake' },
    ]);
    const faults = fc.sample(fc.constantFrom('fine', 'fine', ...Object.keys(NETWORKS)), {
      seed,
      numRuns: 500,
    });
    const sent = new Set();
    const accepted = new Set();
    for (const phone of phones) {
      phone.network = (request, send) =>
        NETWORKS[faults.pop() ?? 'fine'](request, async () => {
          const outcome = await send(request);
          if (outcome.ok && request.idempotencyKey) accepted.add(request.idempotencyKey);
          return outcome;
        });
    }

    for (const { who, action, number, wait } of fc.sample(step, { seed, numRuns: 60 })) {
      const phone = phones[who];
      const { items } = phone.list();
      const item = items[number % items.length];
      if (action === 'signal') phone.setOnline(!phone.online);
      else if (action === 'restart') await phone.restart();
      else if (action === 'add' || !item)
        phone.submit(addItems, { eventId, items: [{ id: randomUUID(), label: `Thing ${number}` }] });
      else if (action === 'claim') phone.submit(claimItem, { item, quantity: number % 3 });
      else if (action === 'pack') phone.submit(packItem, { item, packed: !item.packed });
      else if (action === 'rename') phone.submit(editItem, { item, change: { label: `Renamed ${number}` } });
      else phone.submit(deleteItem, { item });
      for (const { id } of phone.writes()) sent.add(id);
      await pause(wait);
    }

    faults.length = 0;
    for (const phone of phones) phone.setOnline(true);
    await eventually(async () => {
      for (const phone of phones) {
        expect(phone.pending()).toEqual([]);
        expect(phone.list().items).toEqual((await phone.person.get(listUrl)).items);
      }
    });
    const refused = phones.flatMap((phone) => phone.notSaved().map(({ id }) => id));
    expect([...accepted, ...refused].sort()).toEqual([...sent].sort());
  },
);
