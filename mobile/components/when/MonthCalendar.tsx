import moment from 'moment-timezone';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { Calendar, enGB, registerTranslation } from 'react-native-paper-dates';
import { Icon, type IconName } from '@/components/ui/Icon';
import { paperTheme } from '@/constants/paperTheme';
import { palette } from '@/constants/theme';

const LOCALE = 'en-GB';
registerTranslation(LOCALE, enGB);

const IONICON_FOR: Record<string, IconName> = {
  'chevron-left': 'chevron-back',
  'chevron-right': 'chevron-forward',
  'menu-up': 'chevron-up',
  'menu-down': 'chevron-down',
};
// The library fades this colour for the month and the weekdays, and our grey would be too faint then.
const THEME = { ...paperTheme, colors: { ...paperTheme.colors, onSurfaceVariant: palette.ink } };
const SETTINGS = { icon: ({ name }: { name: string }) => <Icon name={IONICON_FOR[name]!} /> };

export interface CalendarProps {
  /** Days are YYYY-MM-DD. */
  value: string | null;
  earliest: string;
  onChange(day: string): void;
}

/** Heavy: load it through `LazyCalendar` only. */
export default function MonthCalendar({ value, earliest, onChange }: CalendarProps): ReactNode {
  return (
    <View style={styles.month}>
      <PaperProvider theme={THEME} settings={SETTINGS}>
        <Calendar
          mode="single"
          locale={LOCALE}
          startWeekOnMonday
          startYear={moment(earliest).year() - 1}
          endYear={moment(earliest).year() + 5}
          date={value ? moment(value).toDate() : undefined}
          validRange={{ startDate: moment(earliest).toDate() }}
          onChange={({ date }) => onChange(moment(date).format('YYYY-MM-DD'))}
        />
      </PaperProvider>
    </View>
  );
}

const styles = StyleSheet.create({ month: { height: 430 } });
