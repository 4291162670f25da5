import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { serverUrl } from '@/services/platform';
import { member, openApp } from '@/testing/app';
import { formGroup } from '../../../server/src/testing/groups';
import { socketOf } from '../../../server/src/testing/socket';

test('an open chat is read, shows what arrives, and keeps a message until it is sent', async () => {
  const [maya, sam] = [await member('Maya'), await member('Sam')];
  const group = await formGroup(null, maya, [sam]);
  const mayas = await socketOf(serverUrl, maya);
  await mayas.say(group, 'Lake on Sunday?');

  await openApp(sam, `/group/${group.id}/chat`);
  expect(await screen.findByText('Lake on Sunday?')).toBeOnTheScreen();
  await waitFor(async () => expect((await sam.get('/me/chats')).chats[0].unread).toBe(0));

  const field = screen.getByLabelText('Message');
  fireEvent.changeText(field, 'Count me in');
  await waitFor(() => expect(screen.getByLabelText('Send')).toBeEnabled());
  fireEvent.press(screen.getByLabelText('Send'));
  fireEvent.changeText(field, 'Count me in and Jo');
  await waitFor(() => expect(mayas.texts()).toContain('Count me in'));
  void mayas.say(group, 'Great');
  expect(await screen.findByText('Great')).toBeOnTheScreen();
  expect(field).toHaveDisplayValue('and Jo');
  mayas.socket.close();
});
