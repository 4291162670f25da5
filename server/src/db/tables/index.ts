import type { Selectable } from 'kysely';
import type { AccountTables } from './accounts';
import type { BringTables } from './bring';
import type { EventLinkTables } from './eventLinks';
import type { EventTables } from './events';
import type { PlanTables } from './plans';

export interface Tables extends AccountTables, BringTables, EventLinkTables, EventTables, PlanTables {}

export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;
