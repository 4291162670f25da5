import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { isDeadlock } from './failures';
import { postgresBus } from './postgresBus';
import type { Tables } from './tables';
import type { Database, Db } from './types';

const DEADLOCK_TRIES = 4;

export async function openPostgres(connectionString: string): Promise<Database> {
  const types = new pg.TypeOverrides();
  // Times, counts and sums all fit a double; pg would return them as strings.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: 5000 });
  // A broken connection fails its query and leaves the pool. Unheard, its error event would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
  const bus = await postgresBus(pool);

  async function transact<Result>(work: (tx: Db) => Promise<Result>): Promise<Result> {
    for (let tries = 1; ; tries++) {
      try {
        return await db.transaction().execute(work);
      } catch (error) {
        if (tries === DEADLOCK_TRIES || !isDeadlock(error)) throw error;
      }
    }
  }

  return {
    db,
    bus,
    transact,
    async close() {
      await bus.close();
      await db.destroy();
    },
  };
}
