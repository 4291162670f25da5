import { relativeDayText } from '@social-plans/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tag } from '@/components/ui/Tag';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { palette, radius, space } from '@/constants/theme';
import type { BagEvent } from '@/store/features/bring';
import { viewerZone } from '@/utils/viewerZone';

/** The top of an event's card, which leads to its bring list. */
export function BagHeading({ event, now }: { event: BagEvent; now: number }): ReactNode {
  const when = Date.parse(event.startsAt) <= now ? 'Now' : relativeDayText(event.startsAt, viewerZone, now);
  return (
    <View style={styles.top}>
      <Tap role="link" onPress={() => router.push(`/event/${event.id}?tab=bring`)} style={styles.link}>
        <Txt variant="title" numberOfLines={2} style={styles.title}>
          {event.title}
        </Txt>
        <Tag label={when} />
      </Tap>
    </View>
  );
}

const styles = StyleSheet.create({
  top: {
    paddingTop: space.gap,
    paddingHorizontal: space.gutter,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: palette.card,
  },
  link: { flexDirection: 'row', alignItems: 'center', gap: space.gap },
  title: { flex: 1 },
});
