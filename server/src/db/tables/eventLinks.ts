export type EventLinkTables = Record<never, never>;
