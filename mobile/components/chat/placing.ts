import { MINUTE, toMillis } from '@social-plans/core';
import type { ChatMessage } from '@social-plans/core/contract';

const PAUSE_MS = 5 * MINUTE;

export interface Placing {
  opensDay: boolean;
  /** The first of one person's messages in a row carries their name and face. */
  opensTurn: boolean;
}

export function placingOf(message: ChatMessage, before: ChatMessage | undefined): Placing {
  const dayOf = ({ createdAt }: ChatMessage): string => new Date(createdAt).toDateString();
  if (!before || dayOf(before) !== dayOf(message)) return { opensDay: true, opensTurn: true };
  const paused = toMillis(message.createdAt) - toMillis(before.createdAt) > PAUSE_MS;
  return { opensDay: false, opensTurn: paused || before.senderId !== message.senderId };
}
