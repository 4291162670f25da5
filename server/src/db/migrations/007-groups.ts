import { ddl } from './ddl';

export default ddl(`
  create table "groups" (
    "id" text primary key,
    "version" integer not null default 0,
    "name" text not null,
    "about" text,
    "category" text not null,
    "visibility" text not null,
    "lat" double precision not null,
    "lng" double precision not null,
    "inviteCode" text not null unique,
    "createdAt" bigint not null
  );
  create table "memberships" (
    "groupId" text not null references "groups" ("id") on delete cascade,
    "userId" text not null references "users" ("id"),
    "role" text not null default 'member',
    "state" text not null,
    "since" bigint not null,
    primary key ("groupId", "userId")
  );
  create index "membershipsByUser" on "memberships" ("userId", "state")
`);
