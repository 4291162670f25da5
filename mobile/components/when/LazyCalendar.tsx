import { lazy, Suspense, useState, type ComponentType, type ReactNode } from 'react';
import { ErrorText } from '@/components/ui/ErrorText';
import { Spinner } from '@/components/ui/Spinner';
import type { CalendarProps } from './MonthCalendar';

const unavailable = (): ReactNode => (
  <ErrorText>The month needs a connection the first time. Everything else here works offline.</ErrorText>
);

function loadCalendar(): Promise<{ default: ComponentType<CalendarProps> }> {
  return import('./MonthCalendar').then(undefined, () => ({ default: unavailable }));
}

export function LazyCalendar(props: CalendarProps): ReactNode {
  // One per opening, because `lazy` would remember a failed download for good.
  const [MonthCalendar] = useState(() => lazy(loadCalendar));
  return (
    <Suspense fallback={<Spinner />}>
      <MonthCalendar {...props} />
    </Suspense>
  );
}
