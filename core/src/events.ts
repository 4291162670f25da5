import { toMillis, type Instant } from './time';

export const MAX_GUESTS = 500;
export const MAX_EXTRA_GUESTS = 20;

export const RSVP_VALUES = ['going', 'maybe', 'declined'] as const;
export type RsvpValue = (typeof RSVP_VALUES)[number];

export const DIETS = [
  'vegetarian',
  'vegan',
  'gluten_free',
  'dairy_free',
  'nut_allergy',
  'halal',
  'kosher',
] as const;
export type Diet = (typeof DIETS)[number];

export type EventState = 'upcoming' | 'past' | 'cancelled';

export function eventState(cancelled: boolean, endsAt: Instant, now: number): EventState {
  if (cancelled) return 'cancelled';
  return toMillis(endsAt) <= now ? 'past' : 'upcoming';
}

/** The guests who are going, plus the extra people they bring. */
export function headcountOf(guests: readonly { rsvp: RsvpValue | null; extraGuests: number }[]): number {
  return guests.reduce((sum, guest) => sum + (guest.rsvp === 'going' ? 1 + guest.extraGuests : 0), 0);
}
