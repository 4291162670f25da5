import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { LazyCalendar } from './LazyCalendar';
import type { MonthDays } from './MonthDay';
import { PageStepper } from './PageStepper';

/** Picks any day, month by month. */
export function DayBrowser(days: MonthDays & { earliest: string }): ReactNode {
  const [month, setMonth] = useState(days.value ?? days.earliest);
  return (
    <View>
      <PageStepper view="month" day={month} today={days.today} onChange={setMonth} />
      <LazyCalendar {...days} month={month} />
    </View>
  );
}
