import crypto from 'node:crypto';
import { syncBuiltinESMExports } from 'node:module';

const START = Date.parse('2030-05-01T10:00:00Z');

let now = START;
let state = 0;
let due = [];
const intervals = new Set<{ arm(): void }>();

/** From 0 up to 1, by mulberry32. */
function random(): number {
  state = (state + 0x6d2b79f5) | 0;
  let mixed = Math.imul(state ^ (state >>> 15), state | 1);
  mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
  return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
}

export const between = (least, most) => least + Math.floor(random() * (most - least + 1));
export const chance = (odds) => random() < odds;
export const oneOf = (options) => options[between(0, options.length - 1)];

let idPrefix = '';
/** Starts with random digits, since ids break ties, and ends with the seed, so that no two stories share one. */
export function nextId() {
  const hex = (digits) => between(16 ** (digits - 1), 16 ** digits - 1).toString(16);
  return `${hex(4)}${hex(4)}-${hex(4)}-4${hex(3)}-8${hex(3)}-${idPrefix}`;
}

/** An action may be async. Nothing else happens until it has finished. */
export function after(wait, action) {
  const timer = { at: now + Math.ceil(wait ?? 0), action, unref: () => timer };
  due.splice(due.findLastIndex(({ at }) => at <= timer.at) + 1, 0, timer);
  return timer;
}

function cancel(timer) {
  intervals.delete(timer);
  const at = due.indexOf(timer?.next ?? timer);
  if (at >= 0) due.splice(at, 1);
}

function every(wait, action) {
  const interval = {
    next: undefined,
    unref: () => interval,
    arm: () => void (interval.next = after(wait, () => (interval.arm(), action()))),
  };
  intervals.add(interval);
  interval.arm();
  return interval;
}

/** Lets every promise that is ready run on. */
export const turn = () => new Promise((resolve) => setImmediate(resolve));

export async function pass(millis) {
  const until = now + millis;
  await turn();
  while (due[0]?.at <= until) {
    const { at, action } = due.shift();
    now = at;
    await action();
    await turn();
  }
  now = until;
}

export const elapsed = () => now - START;

export function rewind(seed) {
  now = START;
  state = Math.imul(seed, 0x9e3779b1);
  idPrefix = seed.toString(16).padStart(12, '0');
  due = [];
  for (const interval of intervals) interval.arm();
}

/** Puts the process's timers, time, chance and ids under the seed. Returns the way to give them back. */
export function takeOver(fetch) {
  const timers = { setTimeout: (action, wait) => after(wait, action), clearTimeout: cancel };
  const repeats = { setInterval: (action, wait) => every(wait, action), clearInterval: cancel };
  const restores = [
    [globalThis, { ...timers, ...repeats, fetch }],
    [Date, { now: () => now }],
    [Math, { random }],
    [crypto, { randomUUID: nextId }],
  ].map(([owner, fakes]) => {
    const real = Object.fromEntries(Object.keys(fakes).map((name) => [name, owner[name]]));
    Object.assign(owner, fakes);
    return () => Object.assign(owner, real);
  });
  syncBuiltinESMExports();
  return () => {
    for (const restore of restores) restore();
    syncBuiltinESMExports();
  };
}
