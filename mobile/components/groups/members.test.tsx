import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { member, openApp } from '@/testing/app';

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

test('an admin approves a request, and is then told to assign another admin before leaving', async () => {
  const [maya, sam] = [await member('Maya'), await member('Sam')];
  const fields = { name: 'Supper club', category: 'Food', visibility: 'private', lat: 0, lng: 0 };
  const { id } = await maya.post('/groups', fields);
  await sam.post('/group-invitations', await maya.get(`/groups/${id}/link`));
  await openApp(maya, `/group/${id}?tab=members`);
  await press('Approve Sam');
  await waitFor(async () => expect((await sam.get('/me/groups')).groups).toHaveLength(1));
  fireEvent.press(await screen.findByRole('tab', { name: 'About' }));
  await press('Leave group');
  expect(await screen.findByText('Assign another admin first')).toBeOnTheScreen();
});
