import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { Migrator } from 'kysely';
import type { Settings } from '../settings';
import { migrations } from './migrations';
import type { Database } from './types';

async function connect({ DATABASE_URL, DATA_DIR }: Settings): Promise<Database> {
  mkdirSync(DATA_DIR, { recursive: true, mode: 0o700 });
  if (DATABASE_URL) return (await import('./postgres')).openPostgres(DATABASE_URL);
  return (await import('./sqlite')).openSqlite(join(DATA_DIR, 'social-plans.sqlite'));
}

export async function openDatabase(settings: Settings): Promise<Database> {
  const database = await connect(settings);
  const provider = { getMigrations: async () => migrations };
  const { error } = await new Migrator({ db: database.db, provider }).migrateToLatest();
  if (!error) return database;
  await database.close();
  throw error;
}
