import { fireEvent, screen } from '@testing-library/react-native';
import { hostEvent, member, openApp } from '@/testing/app';

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

test('a visitor types a name and is in the event', async () => {
  const maya = await member('Maya');
  const event = await hostEvent(maya);
  const { code } = await maya.post(`/events/${event.id}/link`, {});
  await openApp(null, `/join/${code}`);
  fireEvent.changeText(await screen.findByLabelText('Your name'), 'Noor');
  await press("I'm going");
  expect(await screen.findByRole('tab', { name: 'RSVP' })).toBeOnTheScreen();
  expect((await maya.get(`/events/${event.id}`)).headcount).toBe(2);
});

test('the share sheet shows the link that the host turns on', async () => {
  const maya = await member('Maya');
  const event = await hostEvent(maya);
  await openApp(maya, `/event/${event.id}`);
  await press('Share event');
  await press('Turn on the link');
  const shown = await screen.findByText(/\/app\/join\//);
  expect(shown).toHaveTextContent((await maya.get(`/events/${event.id}/link`)).link.url);
});
