import type { Generated } from 'kysely';
import type { Flag } from '../flag';

export interface BringTables {
  bringItems: {
    id: string;
    eventId: string;
    authorId: string;
    label: string;
    quantity: number;
    perPerson: number | null;
    everyonesOwn: Flag;
    unit: string | null;
    section: string | null;
    note: string | null;
    position: number;
    /** A deleted item keeps its row and its claims, for Undo. */
    deletedAt: number | null;
    createdAt: number;
  };
  bringClaims: {
    itemId: string;
    userId: string;
    eventId: string;
    quantity: number;
    note: string | null;
    /** A JSON array of dish tags. */
    tags: Generated<string>;
    createdAt: number;
  };
}
