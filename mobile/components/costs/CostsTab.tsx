import type { EventDetail } from '@social-plans/core/contract';
import type { ReactNode } from 'react';

export function CostsTab(_: { event: EventDetail }): ReactNode {
  return null;
}
