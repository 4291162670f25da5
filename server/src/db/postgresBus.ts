import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { localBus } from './localBus';
import { BUS_GAP, type Bus } from './types';

const CHANNEL = 'social_plans';
const RELISTEN_MS = 1000;

/** LISTEN/NOTIFY, whose payloads must stay under 8,000 bytes. */
export async function postgresBus(pool: pg.Pool): Promise<Bus & { close(): Promise<void> }> {
  const local = localBus();
  const self = randomUUID();
  let listener: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let closed = false;

  async function listen(): Promise<void> {
    listener = new pg.Client(pool.options);
    // Every failure also ends the client, which is where the retry starts.
    listener.on('error', () => undefined);
    listener.once('end', () => {
      if (!closed) retry = setTimeout(relisten, RELISTEN_MS).unref();
    });
    listener.on('notification', ({ payload }) => {
      const [sender, channel, message] = JSON.parse(payload!) as [string, string, unknown];
      if (sender !== self) local.publish(channel, message);
    });
    await listener.connect();
    await listener.query(`listen ${CHANNEL}`);
  }

  function relisten(): void {
    listen().then(
      () => local.publish(BUS_GAP, null),
      () => listener.end(),
    );
  }

  await listen();
  return {
    subscribe: local.subscribe,
    publish(channel, message) {
      local.publish(channel, message);
      // A lost hint is harmless: the write is already stored, and apps refetch when they reconnect.
      pool
        .query('select pg_notify($1, $2)', [CHANNEL, JSON.stringify([self, channel, message])])
        .catch(() => undefined);
    },
    async close() {
      closed = true;
      clearTimeout(retry);
      await listener.end();
    },
  };
}
