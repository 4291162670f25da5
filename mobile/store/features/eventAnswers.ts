import { itemAmounts, type RsvpValue } from '@social-plans/core';
import { isInBag } from '@social-plans/core/bring/bag';
import type { BringItem } from '@social-plans/core/contract';
import { patch, type Patch } from '../definitions';
import { bagRead, bringListRead } from './bring';

interface GivenAnswer {
  eventId: string;
  userId: string;
  isMine: boolean;
  value: RsvpValue;
  headcount: number;
}

/** What an answer does to the bring list and my bag: amounts follow the headcount, and declining releases. */
export function listAfterAnswer({ eventId, userId, isMine, value, headcount }: GivenAnswer): Patch[] {
  const isTheirs = (part: { userId: string }): boolean => part.userId === userId;

  function follow(item: BringItem): void {
    if (value === 'declined' && [...item.claims, ...item.asks].some(isTheirs)) {
      item.claims = item.claims.filter((claim) => !isTheirs(claim));
      item.asks = item.asks.filter((ask) => !isTheirs(ask));
    }
    for (const claim of item.claims.filter(isTheirs)) claim.unsure = value === 'maybe';
    Object.assign(item, itemAmounts(item, headcount));
  }

  return [
    patch(bringListRead, { id: eventId }, (list) => {
      list.headcount = headcount;
      list.items.forEach(follow);
    }),
    patch(bagRead, {}, (bag) => {
      const event = bag.events.find(({ id }) => id === eventId);
      if (!event) return;
      event.items.forEach(follow);
      if (isMine) event.items = event.items.filter((item) => isInBag(item, userId, value));
      if (event.items.length === 0) bag.events = bag.events.filter(({ id }) => id !== eventId);
    }),
  ];
}
