// Load this with `import()` only, so that the libraries stay out of the script that every web page loads.
import type { Answer, Body } from '@social-plans/core/contract';
import { AuthRequest, makeRedirectUri } from 'expo-auth-session';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { Platform } from 'react-native';

type ProviderOutcome =
  | { type: 'code'; grant: Omit<Body<'POST /auth/social/token'>, 'provider'> }
  | { type: 'closed' }
  | { type: 'refused'; reason: string };

/** Shows the provider's page, in a popup or the system's sign-in browser. Throws if that cannot be opened. */
export async function askProvider({
  nonce,
  clientId,
  issuer,
  authorizationEndpoint,
}: Answer<'POST /auth/social/nonce'>): Promise<ProviderOutcome> {
  // On the web Expo builds it from the origin alone, without the app's base path.
  const redirectUri = makeRedirectUri({ path: `${Platform.OS === 'web' ? 'app/' : ''}sign-in-return` });
  // Expo appends `?…` even to an address that has a query, so the provider's own goes with our parameters.
  const { origin, pathname, searchParams } = new URL(authorizationEndpoint);
  const extraParams = { ...Object.fromEntries(searchParams), nonce };
  const request = new AuthRequest({ clientId, redirectUri, scopes: ['openid'], extraParams });
  const result = await request.promptAsync({ authorizationEndpoint: origin + pathname });
  // All providers share the redirect URI, and one's code must not be handed to another (RFC 9207).
  if (result.type === 'success' && (result.params.iss ?? issuer) !== issuer)
    return { type: 'refused', reason: 'issuer_mismatch' };
  if (result.type === 'success')
    return {
      type: 'code',
      grant: { code: result.params.code!, codeVerifier: request.codeVerifier!, redirectUri },
    };
  if (result.type === 'error' && result.error?.code !== 'access_denied')
    return { type: 'refused', reason: result.error?.code ?? 'no reason given' };
  return { type: 'closed' };
}

/** In the web's popup, passes the provider's answer to the page that opened it. False anywhere else. */
export function passAnswerOn(): boolean {
  return maybeCompleteAuthSession().type === 'success';
}
