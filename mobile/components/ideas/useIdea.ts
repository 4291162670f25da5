import type { Idea } from '@social-plans/core/contract';
import { useRead, type ReadResult } from '@/hooks/useRead';
import { feedRead, ideaRead } from '@/store/features/ideas';

/** The feed's copy stands in, so that an idea from Home opens at once, and offline too. */
export function useIdea(id: string): ReadResult<Idea> {
  const read = useRead(ideaRead, { id });
  const feed = useRead(feedRead, {}).data;
  return { ...read, data: read.data ?? feed?.ideas.find((idea) => idea.id === id) };
}
