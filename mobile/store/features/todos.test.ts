import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addressOf } from '@/services/http';
import { formGroup } from '../../../server/src/testing/groups';
import { testWorld } from '../../../server/src/testing/world';
import { describeRefusal } from '../refusals';
import { eventually, NO_ANSWER, phoneOf } from '../testing/phone';
import { patchesFor, withPatches } from '../view';
import * as todos from './todos';

const world = testWorld();
const personOf = ({ id, name }) => ({ userId: id, displayName: name, photoUrl: null });
const shown = (phone) => phone.sees(todos.todosRead, {}).todos;

function draft(creator, fields) {
  const blank = { dueAt: null, listId: null, groupId: null, mode: 'personal', assignee: null };
  return {
    ...blank,
    id: randomUUID(),
    creator: personOf(creator),
    createdAt: new Date().toISOString(),
    ...fields,
  };
}

async function phonesOf(...people) {
  const phones = await Promise.all(people.map((person) => phoneOf(world, person)));
  for (const phone of phones) await phone.open(todos.todosRead, {});
  return phones;
}

test('acceptance check 11: a to-do made offline syncs once, and appears on a second device', async () => {
  const maya = await world.member('Maya');
  const [phone, tablet] = await phonesOf(maya, maya);
  phone.setOnline(false);
  const list = { id: randomUUID(), name: 'Trip', ownerType: 'user', ownerId: maya.id };
  void phone.submit(todos.addTodoList, list);
  void phone.submit(todos.addTodo, draft(maya, { title: 'Buy charcoal', listId: list.id }));
  await eventually(() => expect([...phone.disk.values()].join()).toContain('Buy charcoal'));
  await phone.restart();
  expect([shown(phone), shown(tablet)]).toMatchObject([[{ title: 'Buy charcoal' }], []]);

  let answers = 0;
  phone.network = async (request, send) => {
    const outcome = await send(request);
    return request.method === 'POST' && request.url === '/todos' && ++answers === 1 ? NO_ANSWER : outcome;
  };
  phone.setOnline(true);
  await eventually(() => expect(phone.writes()).toEqual([]));
  expect(answers).toBe(2);
  await eventually(() => expect(shown(tablet)).toMatchObject([{ title: 'Buy charcoal', listId: list.id }]));
});

test('acceptance check 8: a claim made offline loses to one that arrives first, with "Already claimed"', async () => {
  const [maya, sam, jo] = await world.friends('Maya', 'Sam', 'Jo');
  const { id, title } = await maya.post('/todos', { title: 'Buy charcoal', mode: 'open' });
  const [phone] = await phonesOf(sam);
  phone.setOnline(false);
  void phone.submit(todos.claimTodo, { id, title, me: personOf(sam) });
  expect(shown(phone)).toMatchObject([{ assigneeId: sam.id }]);
  await jo.put(`/todos/${id}/claim`);
  phone.setOnline(true);
  await eventually(() => expect(shown(phone)).toMatchObject([{ assigneeId: jo.id }]));
  expect(phone.notSaved().map(describeRefusal)).toMatchObject([{ reason: 'Already claimed' }]);
});

test('a pending write shows what the server will answer, however often it is laid over', async () => {
  const people = await world.friends('Maya', 'Sam');
  const [maya, sam] = people;
  const { id: groupId } = await formGroup(world, maya, [sam]);
  const { id: listId } = await maya.post('/todo-lists', {
    name: 'Trip',
    ownerType: 'group',
    ownerId: groupId,
  });
  const edit = (changes) => (ref) => [todos.editTodo, { ...ref, changes }];
  const steps = [
    (ref, who) => [todos.claimTodo, { ...ref, me: personOf(who) }],
    (ref) => [todos.releaseTodo, ref],
    (ref) => [todos.completeTodo, { ...ref, doneAt: new Date().toISOString() }],
    (ref) => [todos.reopenTodo, ref],
    edit({ title: 'Buy wood', dueAt: world.span().startsAt }),
    edit({ mode: 'assigned', assignee: personOf(sam) }),
    edit({ mode: 'open', assignee: null }),
    edit({ mode: 'personal', assignee: null }),
    edit({ listId, groupId }),
    edit({ listId: null, groupId: null }),
  ];
  const turns = fc.array(fc.tuple(fc.constantFrom(...people), fc.constantFrom(...steps)), { minLength: 8 });

  await fc.assert(
    fc.asyncProperty(turns, async (sequence) => {
      const { id, title } = await maya.post('/todos', { title: 'Buy charcoal', mode: 'open' });
      const facts = (answer) => answer.todos.map((todo) => ({ ...todo, doneAt: Boolean(todo.doneAt) }));
      for (const [who, step] of sequence) {
        const [write, input] = step({ id, title }, who);
        const before = await maya.get('/todos');
        const { params, body } = write.request(input);
        const { method, url } = addressOf(write.route, params);
        const { status } = await who.send(method, url, body);
        expect(status).toBeLessThan(500);
        const patches = patchesFor({ route: 'GET /todos', args: {} }, write.apply(input, { meId: who.id }));
        const expected = status === 200 ? withPatches(before, [...patches, ...patches], {}) : before;
        expect(facts(await maya.get('/todos'))).toEqual(facts(expected));
      }
      await maya.delete(`/todos/${id}`);
    }),
    { numRuns: 25, endOnFailure: true },
  );
});
