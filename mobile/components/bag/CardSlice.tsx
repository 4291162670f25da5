import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, radius, space } from '@/constants/theme';

/** One row's part of a card, so that a long card can be virtualised. */
export function CardSlice({ edge, children }: { edge?: 'top' | 'foot'; children: ReactNode }): ReactNode {
  return <View style={[styles.slice, edge && styles[edge]]}>{children}</View>;
}

const styles = StyleSheet.create({
  slice: { paddingHorizontal: space.gutter, backgroundColor: palette.card },
  top: { paddingTop: space.gap, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  foot: {
    marginBottom: space.gap,
    paddingBottom: space.tight,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
});
