export * from './bringClaims';
export type * from './bringInputs';
export * from './bringItems';
export { newEventPatches, rsvpPatches } from './bringPatches';
export * from './bringReads';
