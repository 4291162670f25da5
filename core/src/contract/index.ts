import type { z } from 'zod';
import { accountRoutes } from './accounts';
import { bringRoutes } from './bring';
import { eventLinkRoutes } from './eventLinks';
import { eventRoutes } from './events';
import { friendRoutes } from './friends';
import { inboxRoutes } from './inbox';
import { planRoutes } from './plans';

export * from './accounts';
export * from './bring';
export * from './common';
export * from './eventLinks';
export * from './events';
export * from './friends';
export * from './inbox';
export * from './plans';

export const routes = {
  ...accountRoutes,
  ...bringRoutes,
  ...eventLinkRoutes,
  ...eventRoutes,
  ...friendRoutes,
  ...inboxRoutes,
  ...planRoutes,
};

type Routes = typeof routes;
export type Route = keyof Routes;
export type ReadRoute = Extract<Route, `GET ${string}`>;
export type WriteRoute = Exclude<Route, ReadRoute>;

type ParamNames<Path> = Path extends `${string}:${infer Rest}`
  ? Rest extends `${infer Name}/${infer Tail}`
    ? Name | ParamNames<Tail>
    : Rest
  : never;
type Sent<R extends Route, Part extends string> =
  Routes[R] extends Record<Part, infer S> ? z.input<S> : unknown;
type Parsed<R extends Route, Part extends string> =
  Routes[R] extends Record<Part, infer S> ? z.output<S> : void;

export type Params<R extends Route> = Record<ParamNames<R>, string>;
export type Query<R extends Route> = Sent<R, 'query'>;
export type Body<R extends Route> = Sent<R, 'body'>;
export type ParsedQuery<R extends Route> = Parsed<R, 'query'>;
export type ParsedBody<R extends Route> = Parsed<R, 'body'>;
export type Answer<R extends Route> = Parsed<R, 'answer'>;
