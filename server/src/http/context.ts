import type { Topic } from '@social-plans/core';
import type { Database, Db } from '../db/types';
import { sendHints } from '../live/hints';
import type { Settings } from '../settings';

/** What lives as long as the server. */
export interface Services {
  database: Database;
  settings: Settings;
  clock: () => number;
  /** Where links point, without a trailing slash. */
  publicUrl: () => string;
}

export interface Viewer {
  id: string;
  kind: 'member' | 'guest';
  tokenHash: string;
  onlyEventId: string | null;
}

export interface Reader {
  db: Db;
  now: number;
  services: Services;
  /** In a write, loading a parent record also raises its version, which takes its lock. */
  writing: boolean;
}

export interface Writer extends Reader {
  /** Tells these people's apps, after the commit, what to fetch again. */
  hint(userIds: Iterable<string>, ...topics: Topic[]): void;
  afterCommit(action: () => void): void;
}

export type ReadContext = Reader & { me: Viewer };
export type WriteContext = Writer & { me: Viewer };

export function reader(services: Services): Reader {
  return { db: services.database.db, now: services.clock(), services, writing: false };
}

export async function inTransaction<Result>(
  services: Services,
  work: (writer: Writer) => Promise<Result>,
): Promise<Result> {
  let followUps: (() => void)[] = [];
  const result = await services.database.transact((db) => {
    followUps = [];
    const afterCommit = (action: () => void): void => void followUps.push(action);
    return work({
      db,
      now: services.clock(),
      services,
      writing: true,
      afterCommit,
      hint: (userIds, ...topics) => afterCommit(() => sendHints(services.database.bus, [...userIds], topics)),
    });
  });
  for (const action of followUps) action();
  return result;
}
