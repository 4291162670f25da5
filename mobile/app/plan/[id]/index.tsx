import type { ReactNode } from 'react';
import { PlanOfRoute } from '@/components/plans/PlanOfRoute';
import { PlanPage } from '@/components/plans/PlanPage';

export default function PlanRoute(): ReactNode {
  return <PlanOfRoute>{(plan) => <PlanPage plan={plan} />}</PlanOfRoute>;
}
