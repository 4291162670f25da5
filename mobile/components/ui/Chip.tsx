import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, radius } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { Tap, type TapProps } from './Tap';
import { Txt } from './Txt';

interface Props extends TapProps {
  label: string;
  /** With role "radio", "checkbox" or "tab", screen readers hear it too. */
  selected?: boolean;
  /** White, for the gradient or a grey panel. */
  light?: boolean;
  icon?: IconName;
  leading?: ReactNode;
  grow?: boolean;
}

export function Chip({ label, selected, light, icon, leading, grow, role, ...props }: Props): ReactNode {
  const tone = selected ? 'card' : 'ink';
  const ownRole = role ?? (selected === undefined ? 'button' : 'radio');
  const state =
    ownRole === 'tab' ? { 'aria-selected': selected } : ownRole !== 'button' && { 'aria-checked': selected };
  return (
    <Tap role={ownRole} {...state} style={[styles.target, grow && styles.grow]} {...props}>
      <View style={[styles.pill, light && styles.light, selected && styles.selected]}>
        {leading}
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <Txt variant="chip" tone={tone} numberOfLines={1} style={styles.label}>
          {label}
        </Txt>
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  // The pill is slimmer than its target, which also spaces wrapped rows.
  target: { maxWidth: '100%', paddingVertical: 3 },
  grow: { flexGrow: 1, flexBasis: 0 },
  pill: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    backgroundColor: palette.field,
  },
  light: { backgroundColor: palette.card },
  selected: { backgroundColor: palette.ink },
  label: { flexShrink: 1 },
});
