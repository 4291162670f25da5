import { fireEvent, screen } from '@testing-library/react-native';
import { member, openApp } from './app';

test('a stored session opens Home, and the plus offers a plan', async () => {
  await openApp(await member('Maya'));
  fireEvent.press(await screen.findByRole('button', { name: 'Create' }));
  expect(await screen.findByText('Propose a few times and let friends vote')).toBeOnTheScreen();
});
