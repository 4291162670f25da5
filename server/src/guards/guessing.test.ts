import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { testWorld } from '../testing/world';

// A twentieth of each limit, so that few tries reach it.
const SCALED = { RATE_LIMIT_SCALE: '0.05' };
const direct = testWorld(SCALED);
const proxied = testWorld({ ...SCALED, TRUST_PROXY: '127.0.0.1' });

const code = () => randomUUID().slice(0, 22);
const GUESSES = {
  'an event link': () => ['GET', `/auth/event-links/${code()}`],
  'an event link by joining': () => ['POST', '/auth/guest', { code: code(), displayName: 'Jo' }],
  'a personal link': () => ['GET', `/auth/personal-links/${code()}`],
  'a personal link by using it': () => ['POST', '/auth/personal-link', { code: code() }],
  "a friend's link": () => ['GET', `/auth/invites/${code()}`],
  "a group's link": () => ['GET', `/auth/group-links/${code()}`],
  'a reset link': () => ['POST', '/auth/new-password', { code: code(), password: 'long enough' }],
  'a password': (email) => ['POST', '/auth/email', { email, password: code() }],
};

let visitors = 0;
const newVisitor = () => `198.51.100.${++visitors}`;

/** How many tries were answered before the first 429, of at most 25. */
async function triesAllowed(send) {
  for (let tries = 0; tries < 25; tries++) {
    const { status, headers } = await send(tries);
    if (status !== 429) continue;
    expect(Number(headers['retry-after'])).toBeGreaterThan(0);
    return tries;
  }
  return Infinity;
}

describe.each(Object.entries(GUESSES))('guessing %s', (name, guess) => {
  const most = name === 'a password' ? 1 : 20;
  function guesser(world) {
    const email = `${randomUUID()}@example.com`;
    return (forwardedFor) => {
      const [method, url, body] = guess(email);
      return world.anonymous.send(method, url, body, { 'x-forwarded-for': forwardedFor });
    };
  }

  test('is throttled whatever X-Forwarded-For says', async () => {
    await direct.restart();
    const send = guesser(direct);
    expect(await triesAllowed((n) => send(`203.0.113.${n}`))).toBeLessThanOrEqual(most);
  });

  test('is throttled behind a proxy for that visitor alone, whatever they put before their address', async () => {
    const [send, visitor] = [guesser(proxied), newVisitor()];
    expect(await triesAllowed((n) => send(`203.0.113.${n}, ${visitor}`))).toBeLessThanOrEqual(most);
    expect((await send(newVisitor())).status).not.toBe(429);
  });
});

test.each([
  ['new ports', (n) => `192.0.2.1:${5000 + n}`],
  ['new ports in IPv6', (n) => `[2001:db8:1::1]:${5000 + n}`],
  ['new addresses in one IPv6 network', (n) => `2001:db8:2::${n + 1}`],
])('a visitor behind a proxy gains nothing from %s', async (_what, address) => {
  const send = (n) =>
    proxied.anonymous.send('GET', `/auth/invites/${code()}`, undefined, { 'x-forwarded-for': address(n) });
  expect(await triesAllowed(send)).toBe(20);
});

test("guessing one account's password from many addresses is throttled, however the address is spelled", async () => {
  const send = (n) =>
    proxied.anonymous.send(
      'POST',
      '/auth/email',
      { email: `${' '.repeat(n)}${n % 2 ? 'MAYA' : 'maya'}@example.com`, password: code() },
      { 'x-forwarded-for': newVisitor() },
    );
  expect(await triesAllowed(send)).toBe(5);
});

test.each([
  ['/friendships', 'inviteCode', 3],
  ['/group-invitations', 'code', 6],
])('a member who guesses codes at POST %s is throttled', async (url, field, most) => {
  const maya = await proxied.member('Maya');
  const send = () => maya.send('POST', url, { [field]: code() }, { 'x-forwarded-for': newVisitor() });
  expect(await triesAllowed(send)).toBe(most);
});
