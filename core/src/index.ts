export { readBringText } from './bring/text/readBringText';
export type { BringLine } from './bring/text/types';
export * from './common';
