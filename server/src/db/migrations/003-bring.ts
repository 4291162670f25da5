import { ddl } from './ddl';

export default ddl(`
  create table "bringItems" (
    "id" text primary key,
    "eventId" text not null references "events" ("id"),
    "authorId" text not null references "users" ("id"),
    "label" text not null,
    "quantity" integer not null,
    "perPerson" double precision,
    "everyonesOwn" smallint not null,
    "unit" text,
    "section" text,
    "note" text,
    "position" integer not null,
    "deletedAt" bigint,
    "createdAt" bigint not null
  );
  create index "bringItemsByEvent" on "bringItems" ("eventId", "position");
  create table "bringClaims" (
    "itemId" text not null references "bringItems" ("id"),
    "userId" text not null references "users" ("id"),
    "eventId" text not null references "events" ("id"),
    "quantity" integer not null,
    "note" text,
    "tags" text not null default '[]',
    "createdAt" bigint not null,
    primary key ("itemId", "userId")
  );
  create index "bringClaimsByEvent" on "bringClaims" ("eventId", "userId")
`);
