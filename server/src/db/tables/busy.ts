export type BusyTables = Record<never, never>;
