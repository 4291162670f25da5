import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette, space } from '@/constants/theme';

/** Pinned under a page's scrolling part. */
export function Footer({ children }: { children: ReactNode }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return <View style={[styles.footer, { paddingBottom: Math.max(bottom, 16) }]}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: {
    gap: space.tight,
    paddingHorizontal: space.gutter,
    paddingTop: space.gap,
    borderTopWidth: 1,
    borderTopColor: palette.divider,
    backgroundColor: palette.card,
  },
});
