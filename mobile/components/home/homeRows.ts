import type { EventSummary, Plan } from '@social-plans/core/contract';
import { presentState } from '@/components/events/eventWords';
import { needsVoteOf } from '@/components/plans/planWording';

export type HomeRow = { kind: 'plan'; plan: Plan } | { kind: 'event'; event: EventSummary };

export function homeRowKey(row: HomeRow): string {
  return row.kind === 'plan' ? row.plan.id : row.event.id;
}

/** Plans that wait for my vote, then my upcoming events, then my other open plans. */
export function homeRows(
  plans: readonly Plan[],
  events: readonly EventSummary[],
  meId: string,
  now: number,
): HomeRow[] {
  const open = plans.filter(({ state }) => state === 'voting');
  const waitsForMe = (plan: Plan): boolean => needsVoteOf(meId, plan, now);
  const planRow = (plan: Plan): HomeRow => ({ kind: 'plan', plan });
  return [
    ...open.filter(waitsForMe).map(planRow),
    ...events
      .filter((event) => presentState(event, now) === 'upcoming')
      .map((event): HomeRow => ({ kind: 'event', event })),
    ...open.filter((plan) => !waitsForMe(plan)).map(planRow),
  ];
}
