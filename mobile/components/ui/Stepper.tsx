import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconDisc } from './IconDisc';
import { Inline } from './Inline';
import { Txt } from './Txt';

interface Props {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange(value: number): void;
}

export function Stepper({ label, value, min, max, step = 1, onChange }: Props): ReactNode {
  return (
    <Inline>
      <Txt variant="row" style={styles.label}>
        {label}
      </Txt>
      <IconDisc
        icon="remove"
        label={`${label}: fewer`}
        ground="field"
        disabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <Txt variant="title" aria-live="polite" style={styles.value}>
        {value}
      </Txt>
      <IconDisc
        icon="add"
        label={`${label}: more`}
        ground="field"
        disabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 }, value: { minWidth: 32, textAlign: 'center' } });
