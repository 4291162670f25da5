export type StatusTables = Record<never, never>;
