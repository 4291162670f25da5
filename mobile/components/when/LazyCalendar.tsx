import { ErrorText } from '@/components/ui/ErrorText';
import { onDemand } from '@/components/ui/onDemand';
import { Spinner } from '@/components/ui/Spinner';

export const LazyCalendar = onDemand(() => import('./MonthCalendar'), {
  waiting: <Spinner />,
  Failed: () => (
    <ErrorText>The month needs a connection the first time. Everything else here works offline.</ErrorText>
  ),
});
