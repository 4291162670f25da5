import { fireEvent, screen } from '@testing-library/react-native';
import { secret } from '@/services/platform';
import { member, openApp, PASSWORD } from '@/testing/app';

const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const press = async (name, role = 'button') => void fireEvent.press(await screen.findByRole(role, { name }));

test('a wrong password is named, and the right one opens the page that was asked for', async () => {
  const maya = await member('Maya');
  await openApp(null, '/profile');
  await type('E-mail', ` ${maya.email.toUpperCase()} `);
  await type('Password', 'not her password');
  await press('Sign in');
  expect(await screen.findByText("That address and password don't match")).toBeOnTheScreen();
  expect(await secret.get()).toBeNull();

  await type('Password', PASSWORD);
  await press('Sign in');
  expect(await screen.findByText(`@${maya.handle}`)).toBeOnTheScreen();
  expect(await secret.get()).toContain(maya.id);
});
