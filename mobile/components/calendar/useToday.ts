import { dayAt } from '@social-plans/core/timeInput';
import { useNow } from '@/hooks/useNow';
import { viewerZone } from '@/utils/viewerZone';

/** As YYYY-MM-DD. */
export function useToday(): string {
  return dayAt(useNow(), viewerZone);
}
