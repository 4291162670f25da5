import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { palette, textStyles } from '@/constants/theme';

export type Tone = Exclude<keyof typeof palette, 'page' | 'avatars'>;

interface Props extends TextProps {
  variant?: keyof typeof textStyles;
  tone?: Tone;
}

export function Txt({ variant = 'body', tone = 'ink', style, ...props }: Props): ReactNode {
  const role = variant === 'page' || variant === 'heading' ? 'heading' : undefined;
  return <Text role={role} style={[styles[variant], { color: palette[tone] }, style]} {...props} />;
}

const styles = StyleSheet.create(textStyles);
