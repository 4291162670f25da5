import { spanText } from '@social-plans/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { befriend, evening, member, openApp } from '@/testing/app';
import { viewerZone } from '@/utils/viewerZone';

// The iOS preset's stand-in gives no usable answer to which notification launched the app.
jest.mock('@/services/deviceNotifications', () => ({
  ...jest.requireActual('@/services/deviceNotifications'),
  onNotificationOpened: () => () => undefined,
}));

async function gameNight() {
  const [maya, sam] = [await member('Maya'), await member('Sam')];
  await befriend(maya, sam);
  const plan = await maya.post('/plans', {
    title: 'Board game night',
    timeZone: viewerZone,
    inviteeIds: [sam.id],
    slots: [evening(3), evening(4), evening(5)],
  });
  return { maya, sam, plan, path: `/plan/${plan.id}` };
}

const choice = (answer, slot) => ({ name: `${answer} to ${spanText(slot, viewerZone)}` });

test("my vote reaches the server, and a friend's shows without a refresh", async () => {
  const { maya, sam, plan, path } = await gameNight();
  const second = plan.slots[1];
  await openApp(sam, path);

  fireEvent.press(await screen.findByRole('radio', choice('Maybe', second)));
  fireEvent.press(screen.getByRole('radio', choice('Yes', second)));
  expect(await screen.findByRole('radio', { ...choice('Yes', second), checked: true })).toBeOnTheScreen();
  await waitFor(async () =>
    expect((await maya.get(`/plans/${plan.id}`)).slots[1].votes).toEqual([{ userId: sam.id, value: 'yes' }]),
  );

  await maya.put('/votes', { slotId: second.id, value: 'yes' });
  expect(await screen.findByText(/2 yes/)).toBeOnTheScreen();
  expect(screen.getByText('Best so far')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Finalize/ })).toBeNull();
});
