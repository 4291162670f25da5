import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { befriend, hostEvent, member, openApp } from '@/testing/app';

test('declining first says what I give up, and then releases it', async () => {
  const [maya, sam] = [await member('Maya'), await member('Sam')];
  await befriend(maya, sam);
  const { id } = await hostEvent(maya, [sam]);
  const items = [{ label: 'Ice', quantity: 2, unit: 'bags', bringerId: sam.id }];
  await sam.post(`/events/${id}/bring-items`, { items });
  const stillNeeded = async () => (await maya.get(`/events/${id}/bring-items`)).items[0].remaining;

  await openApp(sam, `/event/${id}?tab=rsvp`);
  fireEvent.press(await screen.findByRole('radio', { name: "Can't come" }));
  expect(await screen.findByText("You'll give up 2 bags of ice")).toBeOnTheScreen();
  expect(await stillNeeded()).toBe(0);
  fireEvent.press(screen.getByRole('button', { name: 'Decline anyway' }));
  await waitFor(async () => expect(await stillNeeded()).toBe(2));
});
