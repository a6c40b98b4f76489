import identity from '@wagabout/contract/app-identity.json';
import { withTimeout } from 'es-toolkit/promise/withTimeout';
import {
  AuthRequest,
  Prompt,
  exchangeCodeAsync,
  fetchDiscoveryAsync,
  makeRedirectUri,
} from 'expo-auth-session';
import type { SignInProvider } from '../sign-in';
import type { BuildSettings } from './build-settings';

/** For each call to the provider. The time that the owner spends on its page is not limited. */
const PROVIDER_TIMEOUT_MS = 15_000;

/** The form that RFC 8252 asks of apps. Google refuses a scheme with no period in it. */
const REDIRECT_URI = `${identity.appId}:/sign-in`;

type ProviderSettings = Pick<BuildSettings, 'issuer' | 'clientId' | 'providerName'>;

export function createSignInProvider(settings: ProviderSettings): SignInProvider {
  const { clientId, providerName } = settings;
  // Some issuers end in a slash, and discovery adds one of its own.
  const issuer = settings.issuer.replace(/\/$/, '');

  async function requestIdToken(): Promise<string | null> {
    const discovery = await withTimeout(() => fetchDiscoveryAsync(issuer), PROVIDER_TIMEOUT_MS);
    const redirectUri = makeRedirectUri({ native: REDIRECT_URI, path: 'sign-in' });
    // Without the prompt, the provider's cookie would sign the last account straight back in.
    const request = new AuthRequest({
      clientId,
      redirectUri,
      scopes: ['openid'],
      prompt: Prompt.Login,
    });

    const result = await request.promptAsync(discovery);
    if (result.type === 'error' && result.params.error !== 'access_denied') throw result.error;
    if (result.type !== 'success') return null;

    const exchange = {
      clientId,
      redirectUri,
      code: result.params.code ?? '',
      extraParams: { code_verifier: request.codeVerifier ?? '' },
    };
    const { idToken } = await withTimeout(
      () => exchangeCodeAsync(exchange, discovery),
      PROVIDER_TIMEOUT_MS,
    );
    if (!idToken) throw new Error('The provider sent no ID token.');
    return idToken;
  }

  return { name: providerName, requestIdToken };
}
