import type { Answer } from '@social-plans/core/contract';
import type { Cast } from './cast';

/** Run it after the groups: Theo's community takes in every group that one of the cast runs. */
export async function neighbourhood(cast: Cast): Promise<void> {
  const { id } = await cast.theo.call('POST /communities', { name: 'Linden Road neighbours' });
  for (const member of Object.values(cast)) {
    const { groups } = await member.call<Answer<'GET /me/groups'>>('GET /me/groups');
    for (const group of groups.filter(({ myRole }) => myRole === 'admin'))
      for (const side of [member, cast.theo]) await side.call(`PUT /communities/${id}/groups/${group.id}`);
  }
}
