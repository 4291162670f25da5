import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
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
  // Not Suspense: on a slow device each frame of its spinner would restart the month's first render, for ever.
  const [loaded, setLoaded] = useState<{ default: ComponentType<CalendarProps> }>();
  useEffect(() => void loadCalendar().then(setLoaded), []);
  return loaded ? <loaded.default {...props} /> : <Spinner />;
}
