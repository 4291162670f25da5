import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, radius } from '@/constants/theme';
import { Txt } from './Txt';

/** A count on its parent's top right corner. The parent's label should say it too. */
export function Badge({ count }: { count: number }): ReactNode {
  if (count === 0) return null;
  return (
    <View style={styles.badge} aria-hidden>
      <Txt variant="label" tone="card" maxFontSizeMultiplier={1.2}>
        {count > 99 ? '99+' : count}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -4,
    right: -4,
    minWidth: 20,
    height: 20,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: palette.alert,
  },
});
