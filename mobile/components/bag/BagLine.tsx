import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '@/components/ui/ListRow';
import { palette, radius, space } from '@/constants/theme';

/** A row on its own slice of the event's card. The last one closes the card. */
export function BagLine(props: ComponentProps<typeof ListRow>): ReactNode {
  return (
    <View style={[styles.slice, props.last && styles.foot]}>
      <ListRow {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  slice: { paddingHorizontal: space.gutter, backgroundColor: palette.card },
  foot: {
    marginBottom: space.gap,
    paddingBottom: space.tight,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
});
