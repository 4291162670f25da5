import type { WriteContext } from '../http/context';
import { hintIdeaChanged, ideaAsAuthor, type IdeaRow } from './access';

/** Takes my idea off the feeds, because it has become a plan. */
export async function convertIdea(ctx: WriteContext, ideaId: string): Promise<IdeaRow> {
  const idea = await ideaAsAuthor(ctx, ideaId);
  await ctx.db.updateTable('ideas').set({ state: 'converted' }).where('id', '=', idea.id).execute();
  await hintIdeaChanged(ctx, idea);
  return { ...idea, state: 'converted' };
}
