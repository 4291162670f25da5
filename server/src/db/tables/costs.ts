export type CostTables = Record<never, never>;
