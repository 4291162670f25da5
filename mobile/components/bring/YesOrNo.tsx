import type { BringItem } from '@social-plans/core/contract';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { dropAsk } from '@/store/features/bring';
import { claimMore } from './actions';
import { nameOf, type BringScope } from './scope';

interface Props {
  item: BringItem;
  ask: BringItem['asks'][number];
  scope: BringScope;
}

export function YesOrNo({ item, ask: { userId, quantity }, scope }: Props): ReactNode {
  const subject = userId === scope.meId ? item.label : nameOf(scope, userId);
  return (
    <>
      <Button
        small
        kind="secondary"
        label="No"
        aria-label={`No: ${subject}`}
        onPress={() => void scope.submit(dropAsk, { item, userId })}
      />
      <Button
        small
        label="Yes"
        aria-label={`Yes: ${subject}`}
        onPress={() => claimMore(scope, item, quantity, userId)}
      />
    </>
  );
}
