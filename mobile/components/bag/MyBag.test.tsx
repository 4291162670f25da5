import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { onNotificationOpened, replaceScheduled } from '@/services/deviceNotifications';
import { befriend, hostEvent, member, openApp } from '@/testing/app';

jest.mock('@/services/deviceNotifications', () => ({
  replaceScheduled: jest.fn(async () => undefined),
  devicePushToken: async () => null,
  onNotificationArrived: () => () => undefined,
  onNotificationOpened: jest.fn(() => () => undefined),
}));

const scheduled = () => replaceScheduled.mock.lastCall?.[0];

test('a yes in My bag schedules a reminder that opens the list, and the end of the session takes it away', async () => {
  const [maya, sam] = [await member('Maya'), await member('Sam')];
  await befriend(maya, sam);
  const { id } = await hostEvent(maya, [sam]);
  await maya.post(`/events/${id}/bring-items`, {
    items: [{ label: 'Ice', quantity: 2, unit: 'bags', bringerId: sam.id }],
  });
  await openApp(sam, '/todos');

  fireEvent.press(await screen.findByRole('button', { name: "Yes, I'll bring Ice" }));
  await screen.findByRole('checkbox', { name: 'Packed: Ice' });
  await waitFor(() => expect(scheduled()).toMatchObject([{ body: "You're bringing 2 bags of ice." }]));

  act(() => onNotificationOpened.mock.lastCall[0](scheduled()[0]));
  await screen.findByText('1 of 1 covered');

  await sam.delete('/session', {});
  await waitFor(() => expect(scheduled()).toEqual([]));
});
