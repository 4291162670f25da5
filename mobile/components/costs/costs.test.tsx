import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { befriend, hostEvent, member, openApp } from '@/testing/app';

test('an amount with two readings is asked about, and saved as chosen in my currency', async () => {
  const [maya, sam] = [await member('Maya', { countryCode: 'KW' }), await member('Sam')];
  await befriend(maya, sam);
  const { id } = await hostEvent(maya, [sam]);
  await sam.post(`/events/${id}/rsvp`, { value: 'going' });

  await openApp(maya, `/event/${id}?tab=costs`);
  fireEvent.press(await screen.findByRole('button', { name: 'Add an expense' }));
  fireEvent.changeText(await screen.findByLabelText('Amount'), '1,234');
  fireEvent.press(screen.getByRole('button', { name: 'Add expense' }));
  fireEvent.press(await screen.findByRole('button', { name: 'KWD 1.234' }));
  fireEvent.press(screen.getByRole('button', { name: 'Add expense' }));
  expect(await screen.findByText('You get back KWD 0.617')).toBeOnTheScreen();
  await waitFor(async () =>
    expect((await sam.get(`/events/${id}/expenses`)).expenses).toMatchObject([
      { amountCents: 1234, currency: 'KWD' },
    ]),
  );
});
