import type { ReactNode } from 'react';
import { EventSummaryCard } from '@/components/events/EventSummaryCard';
import { PlanCard } from '@/components/plans/PlanCard';
import { Gap } from '@/components/ui/Gap';
import { List } from '@/components/ui/List';
import { Loaded } from '@/components/ui/Loaded';
import { useMe } from '@/hooks/useMe';
import { useNow } from '@/hooks/useNow';
import { useRead } from '@/hooks/useRead';
import { eventsRead } from '@/store/features/events';
import { plansRead } from '@/store/features/plans';
import { EmptyHome } from './EmptyHome';
import { PastEventsButton } from './PastEventsButton';
import { homeRowKey, homeRows } from './homeRows';

export function HomeFeed(): ReactNode {
  const me = useMe();
  const now = useNow();
  const events = useRead(eventsRead, { when: 'upcoming' });
  const plans = useRead(plansRead, {});
  const rows = homeRows(plans.data?.plans ?? [], events.data?.events ?? [], me.id, now);
  const missing = events.data ? (plans.data ? null : plans) : events;

  function loadMore(): void {
    events.loadMore();
    plans.loadMore();
  }

  return (
    <List
      underTabBar
      data={rows}
      keyExtractor={homeRowKey}
      getItemType={({ kind }) => kind}
      renderItem={({ item }) =>
        item.kind === 'plan' ? <PlanCard plan={item.plan} /> : <EventSummaryCard event={item.event} />
      }
      ItemSeparatorComponent={Gap}
      onEndReached={loadMore}
      ListEmptyComponent={missing ? null : <EmptyHome />}
      ListFooterComponent={
        missing ? <Loaded<unknown> read={missing}>{() => null}</Loaded> : <PastEventsButton />
      }
    />
  );
}
