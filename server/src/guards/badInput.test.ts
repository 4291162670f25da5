import { randomUUID } from 'node:crypto';
import { clientFrame, routes } from '@social-plans/core/contract';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { z } from 'zod';
import { HOSTILE, requestsFor, valuesFor } from '../testing/samples';
import { socketOf } from '../testing/socket';
import { requestOf, ROWS } from './testing/rows';
import { buildScene, fullWorld, leaksTo, ROLES, withoutTrace } from './testing/scene';

/** Requests made from each route's schemas. From 200 on, every field also meets every hostile value. */
const RUNS = Number(process.env.BAD_INPUT_RUNS ?? 8);
const world = await fullWorld();
let scene, known;

beforeAll(async () => {
  scene = await buildScene(world);
  const { ids, values, codes } = scene;
  const pick = (...names) => names.map((name) => ids[name]);
  const people = pick('host', 'guest', 'member', 'named', 'removed', 'deleted', 'applicant', 'link');
  known = {
    ids: Object.values(ids),
    times: [values.soon, values.startsAt, values.endsAt, values.later],
    byParent: {
      events: pick('party', 'picnic'),
      groups: pick('club', 'square'),
      'bring-items': pick('item', 'ownItem', 'deletedItem'),
      todos: pick('ownTodo', 'friendsTodo', 'clubTodo'),
      plans: pick('plan'),
      slots: pick('slot'),
      expenses: pick('expense'),
      circles: pick('circle'),
      communities: pick('community'),
      guests: people,
      members: people,
    },
    byField: {
      timeZone: ['Europe/Berlin', 'UTC', 'UTC', 'constructor'],
      currency: ['EUR', 'JPY', '__proto__'],
      code: Object.values(codes),
      groupId: pick('club', 'square'),
      userId: people,
    },
  };
});

async function expectNoFault(role, { method, url, body }, headers = {}) {
  const key = { 'idempotency-key': randomUUID(), 'content-type': 'application/json', ...headers };
  const payload = typeof body === 'string' || Buffer.isBuffer(body) ? body : JSON.stringify(body);
  const answer = await withoutTrace(world, () => scene.people[role].send(method, url, payload, key));
  const what = `${role}: ${method} ${url.slice(0, 200)} ${String(payload).slice(0, 300)}`;
  expect(answer.status, what).toBeLessThan(500);
  if (answer.status >= 400) expect(answer.body.error.message, what).toEqual(expect.any(String));
  return answer;
}

const fieldsOf = (schema) =>
  Object.keys((schema && z.toJSONSchema(schema, { io: 'input' }).properties) ?? {});
const inUrl = (value) => encodeURIComponent(String(value).toWellFormed().slice(0, 5000));

/** The valid request with one part replaced, for each part: so the bad value gets as deep as it can. */
function spoilers(route, valid) {
  const [path, query] = valid.url.split('?');
  const segments = route.split(' ')[1].split('/');
  const inside = (value, rebuild) =>
    typeof value !== 'object' || value === null
      ? [rebuild]
      : Object.keys(value).flatMap((key) =>
          inside(value[key], (bad) => rebuild(Object.assign(structuredClone(value), { [key]: bad }))),
        );
  const body = valid.body instanceof FormData ? {} : valid.body;
  return [
    ...segments.flatMap((segment, at) =>
      segment.startsWith(':')
        ? (bad) => ({ ...valid, body, url: path.split('/').with(at, inUrl(bad)).join('/') })
        : [],
    ),
    ...fieldsOf(routes[route].query).map((field) => (bad) => {
      const others = [...new URLSearchParams(query)].filter(([name]) => name !== field);
      return { ...valid, url: `${path}?${new URLSearchParams(others)}&${field}=${inUrl(bad)}` };
    }),
    ...fieldsOf(routes[route].body).map((field) => (bad) => ({ ...valid, body: { ...body, [field]: bad } })),
    ...Object.entries(body ?? {}).flatMap(([field, value]) =>
      typeof value === 'object'
        ? inside(value, (bad) => ({ ...valid, body: { ...body, [field]: bad } }))
        : [],
    ),
  ];
}

const DEEP = '['.repeat(20_000) + ']'.repeat(20_000);
const RAW_BODIES = ['{"a":', 'null', '"text"', '{"__proto__":{}}', DEEP, Buffer.from([0x22, 0xff, 0, 0x22])];
// Each try at these can hash a password, which takes a quarter of a second.
const isSlow = (route) => /auth\/(email|new-password)/.test(route);

describe.each(Object.keys(routes))('%s', (route) => {
  test('never answers bad input with a server error, or with what is not mine', async () => {
    const row = ROWS.find((each) => each.route === route && ROLES.some((r) => each.statusFor(r) === 200));
    const role = ROLES.findLast((each) => row.statusFor(each) === 200);
    const valid = await requestOf(world, scene, row, role);

    const bad = [...HOSTILE, ...known.ids];
    for (const [n, spoil] of spoilers(route, valid).entries()) {
      const some = fc.sample(fc.constantFrom(...bad), {
        numRuns: 2,
        seed: fc.readConfigureGlobal().seed + n + route.length,
      });
      const values = isSlow(route)
        ? ['a\0b', 2 ** 53]
        : RUNS >= 200
          ? bad
          : ['a\0\ud800', 2 ** 53 - 1, ...some];
      for (const value of values) await expectNoFault(role, spoil(value));
    }

    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(role, role, ...ROLES),
        requestsFor(route, known),
        async (who, request) => {
          const { body } = await expectNoFault(who, request);
          const sent = JSON.stringify(request);
          expect(
            leaksTo(scene, who, body).filter(
              (secret) => !sent.includes(secret) && !/kosher|halal/.test(secret),
            ),
          ).toEqual([]);
        },
      ),
      { numRuns: isSlow(route) ? 4 : RUNS, endOnFailure: true },
    );

    if (valid.method === 'GET') return;
    for (const body of RAW_BODIES) await expectNoFault(role, { ...valid, body });
    await expectNoFault(
      role,
      { ...valid, body: '--x\r\n' },
      { 'content-type': 'multipart/form-data; boundary=x' },
    );
    const oversized = { ...valid, body: ' '.repeat(2 ** 21 + 1) };
    expect((await expectNoFault(role, oversized)).status).toBe(413);
  });
});

test('no socket frame gives a server error, and the socket goes on working', async () => {
  const chat = await socketOf(world.server.url, scene.people.member);
  const valid = { type: 'send', groupId: scene.ids.club, text: 'Hi' };
  const spoiled = ['type', 'groupId', 'text', 'id', 'imageStorageId'].flatMap((field) =>
    [...HOSTILE, scene.ids.photo, scene.ids.message].map((bad) => ({ ...valid, [field]: bad })),
  );
  const made = fc.sample(valuesFor(clientFrame, known), RUNS * 5);
  for (const frame of [...spoiled, ...made, ...HOSTILE]) chat.socket.send(JSON.stringify(frame));
  expect((await chat.ask(valid)).type).toBe('message');
  const codes = new Set(chat.frames.map(({ code }) => code ?? 'ok'));
  // Only some seeds reuse the id of someone else's message.
  codes.delete('already_exists');
  expect([...codes].sort()).toEqual(['bad_input', 'not_found', 'ok']);
  chat.socket.close();
});
