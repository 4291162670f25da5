import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { befriend, member, openApp } from '@/testing/app';

test("from Home I like a friend's idea, and share a status with her alone", async () => {
  const [maya, sam] = [await member('Maya'), await member('Sam')];
  await befriend(maya, sam);
  await maya.post('/ideas', { text: 'Camping?' });
  await openApp(sam);

  fireEvent.press(await screen.findByLabelText('Like: Camping?'));
  fireEvent.press(screen.getByText('Set status'));
  fireEvent.changeText(await screen.findByLabelText('Emoji'), '👨‍👩‍👧‍👦');
  fireEvent.press(screen.getByText('All friends'));
  fireEvent.press(await screen.findByText('Selected friends'));
  fireEvent.press(await screen.findByLabelText('Maya'));
  fireEvent.press(screen.getByText('Done'));
  fireEvent.press(screen.getByText('Share status'));

  await waitFor(async () =>
    expect(await maya.get('/feed')).toMatchObject({ ideas: [{ likeCount: 1 }], statuses: [{ emoji: '👨‍👩‍👧‍👦' }] }),
  );
  expect((await sam.get('/feed')).myStatus.audienceIds).toEqual([maya.id]);
});
