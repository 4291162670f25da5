import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TARGET, space } from '@/constants/theme';
import { goBack } from '@/utils/navigation';
import { AuthorPill, type Author } from './AuthorPill';
import { IconDisc } from './IconDisc';
import { Inline } from './Inline';
import { Txt } from './Txt';

interface Props {
  author: Author;
  title: string;
  back?: boolean;
  /** A disc at the top right. */
  action?: ReactNode;
  /** Under the title: usually a scrolling `ChipRow` of tabs. */
  children?: ReactNode;
}

export function DetailHeader({ author, title, back = true, action, children }: Props): ReactNode {
  return (
    <View style={styles.header}>
      <Inline spread>
        <View style={styles.side}>
          {back && <IconDisc icon="chevron-back" label="Back" onPress={goBack} />}
        </View>
        <AuthorPill {...author} />
        <View style={styles.side}>{action}</View>
      </Inline>
      <Txt variant="heading" numberOfLines={2} style={styles.title}>
        {title}
      </Txt>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 6, paddingHorizontal: space.gutter, paddingBottom: space.gap },
  side: { minWidth: MIN_TARGET },
  title: { marginTop: 6 },
});
