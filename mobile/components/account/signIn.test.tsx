import { fireEvent, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { secret } from '@/services/platform';
import { member, openApp, PASSWORD } from '@/testing/app';

const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));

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

test('a new account needs a free address, and goes through setup to Home', async () => {
  const maya = await member('Maya');
  const handle = `u${randomUUID().slice(0, 8)}`;
  await openApp(null, '/sign-in?create=1');
  await type('E-mail', maya.email);
  await type('Password', PASSWORD);
  await press('Create account');
  expect(await screen.findByText('That address already has an account. Sign in instead.')).toBeOnTheScreen();

  await type('E-mail', `${handle}@example.com`);
  await press('Create account');
  await type('Your name', 'Lena');
  await type('Handle', handle);
  await press(/Private/, 'radio');
  await press('Continue');
  expect(await screen.findByRole('button', { name: 'Profile' })).toBeOnTheScreen();
});
