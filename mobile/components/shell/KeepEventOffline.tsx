import { useKeepFresh } from '@/hooks/useRead';
import { bringListRead } from '@/store/features/bring';
import { costsRead } from '@/store/features/costs';
import { eventRead } from '@/store/features/events';

export function KeepEventOffline({ id }: { id: string }): null {
  useKeepFresh(eventRead, { id });
  useKeepFresh(bringListRead, { id });
  useKeepFresh(costsRead, { id });
  return null;
}
