import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { hostEvent, member, openApp } from '@/testing/app';

const mockWritten = new Map();
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function (folder, name) {
    const uri = `${folder}/${name}`;
    return { uri, create() {}, write: (content) => mockWritten.set(uri, content) };
  },
}));

test('the calendar shares my busy times, and leads to an event that saves as a file', async () => {
  const maya = await member('Maya');
  await hostEvent(maya);
  await openApp(maya, '/calendar');
  expect(await screen.findByLabelText('Today, selected')).toBeOnTheScreen();

  fireEvent.press(screen.getByText('Share busy times'));
  fireEvent.press(await screen.findByRole('switch', { name: 'All friends' }));
  await waitFor(async () => expect((await maya.get('/busy/sharing')).sharedWith).toBe('friends'));

  fireEvent.press(screen.getByText('Agenda'));
  fireEvent.press((await screen.findAllByText('Garden potluck'))[0]);
  fireEvent.press(await screen.findByText('Info'));
  fireEvent.press(await screen.findByText('Save to calendar'));
  const uri = 'file:///cache/Garden-potluck.ics';
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(uri, expect.objectContaining({ mimeType: 'text/calendar' })),
  );
  expect(mockWritten.get(uri)).toContain('SUMMARY:Garden potluck');
});
