import { CLAIM_SINGLY_UP_TO, oneTapQuantity } from './amounts';

interface Part {
  userId: string;
  quantity: number;
}

interface SharedItem {
  id: string;
  quantity: number;
  remaining: number;
  claims: readonly Part[];
  asks?: readonly Part[];
}

export interface Share extends Part {
  itemId: string;
}

/** How much work a part is: each of a few mains counts, while 40 napkins are one thing to bring. */
function effortOf(item: SharedItem, quantity: number): number {
  return item.quantity > CLAIM_SINGLY_UP_TO ? 1 : quantity;
}

/**
 * Splits what is still needed among the going guests, those who bring least first and ties in the order given.
 * Someone who has been asked already keeps that part, so sharing out twice asks nobody new.
 */
export function shareOut(items: readonly SharedItem[], goingIds: readonly string[]): Share[] {
  if (goingIds.length === 0) return [];
  const efforts = new Map(goingIds.map((userId) => [userId, 0]));
  const burden = (item: SharedItem, { userId, quantity }: Part): void => {
    const effort = efforts.get(userId);
    if (effort !== undefined) efforts.set(userId, effort + effortOf(item, quantity));
  };
  const splits = items.map((item) => ({ item, left: item.remaining, parts: new Map<string, number>() }));
  const give = (split: (typeof splits)[number], userId: string, quantity: number): void => {
    split.parts.set(userId, (split.parts.get(userId) ?? 0) + quantity);
    split.left -= quantity;
    burden(split.item, { userId, quantity });
  };

  for (const split of splits) {
    for (const claim of split.item.claims) burden(split.item, claim);
    for (const { userId, quantity } of split.item.asks ?? []) {
      if (split.left > 0 && efforts.has(userId)) give(split, userId, Math.min(quantity, split.left));
    }
  }
  for (const split of splits) {
    while (split.left > 0) {
      const freest = goingIds.reduce((best, each) => (efforts.get(each)! < efforts.get(best)! ? each : best));
      give(split, freest, oneTapQuantity({ quantity: split.item.quantity, remaining: split.left }));
    }
  }
  return splits.flatMap(({ item, parts }) =>
    [...parts].map(([userId, quantity]) => ({ itemId: item.id, userId, quantity })),
  );
}
