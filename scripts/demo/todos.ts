import type { MyGroup } from '@social-plans/core/contract';
import { hoursOn } from '../api';
import type { Cast } from './cast';

/** Theo has a circle, a to-do of each kind, and a list in the first of his groups. */
export async function addCirclesAndTodos({ theo, maya, priya, sam, lena }: Cast): Promise<void> {
  await theo.call('POST /circles', { name: 'Climbing crew', memberIds: [maya.id, priya.id, sam.id] });
  const dueIn = (days: number): string => hoursOn(days, 18, 19).startsAt;
  await theo.call('POST /todos', { title: "Return Sam's drill", dueAt: dueIn(-1) });
  await theo.call('POST /todos', { title: 'Pump up the bike tyres' });
  await maya.call('POST /todos', { title: 'Book a table for eight', assigneeId: theo.id, dueAt: dueIn(2) });
  await lena.call('POST /todos', { title: 'Help me carry a sofa', mode: 'open', dueAt: dueIn(5) });

  const { groups } = await theo.call<{ groups: MyGroup[] }>('GET /me/groups');
  for (const { id: ownerId } of groups.slice(0, 1)) {
    const list = await theo.call('POST /todo-lists', { name: 'Next outing', ownerType: 'group', ownerId });
    for (const title of ['Look up the train times', 'Restock the first-aid kit'])
      await theo.call('POST /todos', { title, listId: list.id });
  }
}
