import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, radius } from '@/constants/theme';

export function ProgressLine({
  done,
  total,
  label,
}: {
  done: number;
  total: number;
  label: string;
}): ReactNode {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={done}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${total > 0 ? (100 * done) / total : 0}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, overflow: 'hidden', borderRadius: radius.pill, backgroundColor: palette.divider },
  fill: { height: '100%', borderRadius: radius.pill, backgroundColor: palette.progress },
});
