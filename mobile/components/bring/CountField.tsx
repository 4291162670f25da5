import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ErrorText } from '@/components/ui/ErrorText';
import { Field } from '@/components/ui/Field';
import { IconDisc } from '@/components/ui/IconDisc';
import { Inline } from '@/components/ui/Inline';
import { Txt } from '@/components/ui/Txt';
import { MIN_TARGET, typeface } from '@/constants/theme';
import { countProblem, typedCount, type CountRange } from './counts';

interface Props {
  label: string;
  initial: number;
  range: CountRange;
  /** NaN while the text is not a number. */
  onChange(value: number): void;
}

/** A stepper whose number can also be typed, since nobody taps their way to 40 napkins. */
export function CountField({ label, initial, range, onChange }: Props): ReactNode {
  const { min, max, step } = range;
  const [text, setText] = useState(Number.isNaN(initial) ? '' : String(initial));
  const value = typedCount(text);
  const type = (typed: string): void => {
    setText(typed);
    onChange(typedCount(typed));
  };
  const move = (by: number): void =>
    type(String(Math.min(max, Math.max(min, Math.round((value || 0) / step) * step + by))));
  return (
    <>
      <Inline>
        <Txt variant="row" style={styles.label}>
          {label}
        </Txt>
        <IconDisc
          icon="remove"
          label={`${label}: fewer`}
          ground="field"
          disabled={value <= min}
          onPress={() => move(-step)}
        />
        <Field
          bare
          label={label}
          placeholder=""
          inputMode={step < 1 ? 'decimal' : 'numeric'}
          selectTextOnFocus
          value={text}
          onChangeText={type}
          style={styles.number}
        />
        <IconDisc
          icon="add"
          label={`${label}: more`}
          ground="field"
          disabled={value >= max}
          onPress={() => move(step)}
        />
      </Inline>
      <ErrorText>{countProblem(value, range)}</ErrorText>
    </>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  number: {
    width: 64,
    minHeight: MIN_TARGET,
    paddingHorizontal: 0,
    paddingVertical: 0,
    textAlign: 'center',
    fontFamily: typeface.bold,
    fontSize: 20,
    backgroundColor: 'transparent',
  },
});
