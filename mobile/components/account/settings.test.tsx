import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { replaceScheduled } from '@/services/deviceNotifications';
import { secret } from '@/services/platform';
import { askProvider } from '@/services/providerWindow';
import { hostEvent, member, openApp } from '@/testing/app';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const { getRandomValues, hash, randomUUID } = jest.requireActual('node:crypto');
  return {
    randomUUID,
    getRandomValues,
    digestStringAsync: async (_algorithm, text) => hash('sha256', text, 'base64'),
    CryptoDigestAlgorithm: {},
    CryptoEncoding: {},
  };
});
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `socialplans://${path}`,
}));
jest.mock('@/services/deviceNotifications', () => ({
  ...jest.requireActual('@/services/deviceNotifications'),
  replaceScheduled: jest.fn(async () => undefined),
}));

const press = async (name) => void fireEvent.press(await screen.findByRole('button', { name }));

test('turning bring lists off drops the reminder, and deleting the account empties the device', async () => {
  const maya = await member('Maya');
  const event = await hostEvent(maya);
  await maya.post(`/events/${event.id}/bring-items`, { items: [{ label: 'Ice' }] });
  await openApp(maya, '/profile');
  await waitFor(() => expect(replaceScheduled.mock.lastCall[0]).toHaveLength(1));
  await press(/^Notifications/);
  fireEvent.press(await screen.findByRole('switch', { name: 'Bring lists' }));
  await waitFor(() => expect(replaceScheduled).toHaveBeenLastCalledWith([]));

  await press('Back');
  await press('Delete account');
  await press('Delete for good');
  expect(await screen.findByText('Your account is deleted')).toBeOnTheScreen();
  expect(await secret.get()).toBeNull();
  expect((await AsyncStorage.getAllKeys()).join()).not.toContain(maya.id);
  await expect(maya.get('/me')).rejects.toThrow('401');
});

test("a provider's code counts only with our state and its own issuer, and backing out is no error", async () => {
  const answer = (query) => {
    openAuthSessionAsync.mockImplementationOnce(async (url, returnUrl) => ({
      type: 'success',
      url: `${returnUrl}?${query(new URL(url).searchParams.get('state'))}`,
    }));
    return askProvider({
      nonce: 'n',
      clientId: 'app',
      issuer: 'https://id.example',
      authorizationEndpoint: 'https://id.example/authorize?policy=members',
    });
  };
  expect(await answer((state) => `code=c&state=${state}`)).toMatchObject({
    grant: { code: 'c', redirectUri: 'socialplans://sign-in-return' },
  });
  expect(Object.fromEntries(new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams)).toMatchObject({
    policy: 'members',
    nonce: 'n',
    code_challenge_method: 'S256',
  });
  expect(await answer((state) => `code=c&state=${state}&iss=https://other.example`)).toEqual({
    type: 'refused',
    reason: 'issuer_mismatch',
  });
  expect(await answer(() => 'code=c&state=other')).toEqual({ type: 'refused', reason: 'state_mismatch' });
  expect(await answer((state) => `error=access_denied&state=${state}`)).toEqual({ type: 'closed' });
});
