import type { ReactNode } from 'react';
import { EditPlanForm } from '@/components/plans/EditPlanForm';
import { PlanOfRoute } from '@/components/plans/PlanOfRoute';

export default function EditPlanRoute(): ReactNode {
  return <PlanOfRoute>{(plan) => <EditPlanForm plan={plan} />}</PlanOfRoute>;
}
