import type { ReactNode } from 'react';
import { Switch } from 'react-native-paper';
import { palette } from '@/constants/theme';
import { ListRow } from './ListRow';

interface Props {
  label: string;
  caption?: string;
  value: boolean;
  last?: boolean;
  onChange(value: boolean): void;
}

export function Toggle({ label, caption, value, last, onChange }: Props): ReactNode {
  return (
    <ListRow title={label} caption={caption} last={last}>
      <Switch aria-label={label} color={palette.ink} value={value} onValueChange={onChange} />
    </ListRow>
  );
}
