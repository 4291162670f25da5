import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { befriend, member, openApp } from '@/testing/app';

const press = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }));

test('an assigned to-do needs its assignee, then reaches them and can be ticked', async () => {
  const [maya, sam] = [await member('Maya'), await member('Sam')];
  await befriend(maya, sam);
  await openApp(maya, '/todos?view=assigned');
  await press('button', 'New to-do');
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Buy charcoal');
  await press('button', 'Add to-do');
  await screen.findByText('Pick who it is assigned to');
  await press('radio', 'Sam');
  await press('radio', 'Tomorrow');
  await press('button', 'Add to-do');

  await screen.findByText('Tomorrow · Assigned to Sam');
  await press('checkbox', 'Done: Buy charcoal');
  await waitFor(async () => expect((await sam.get('/todos')).todos).toMatchObject([{ state: 'done' }]));
});
