import type { Migration } from 'kysely';
import accounts from './001-accounts';
import events from './002-events';
import bring from './003-bring';
import plans from './004-plans';
import eventLinks from './005-eventLinks';

/** Run in the order of their names. A released migration is never edited. */
export const migrations: Record<string, Migration> = {
  '001-accounts': accounts,
  '002-events': events,
  '003-bring': bring,
  '004-plans': plans,
  '005-eventLinks': eventLinks,
};
