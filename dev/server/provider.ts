import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { Provider, type ClientMetadata } from 'oidc-provider';
import { DEV_CLIENT_ID } from '../provider-client.ts';
import { HOST, PORTS, PREVIEW_URL, PROVIDER_URL } from './addresses.ts';
import { loginPage } from './login-page.ts';

const HOUR = 3600;

const client: ClientMetadata = {
  client_id: DEV_CLIENT_ID,
  application_type: 'native',
  token_endpoint_auth_method: 'none',
  redirect_uris: ['app.wagabout:/sign-in', `${PREVIEW_URL}/sign-in`],
};

/** A real OpenID provider whose page signs anyone in as a test login, with no password. */
export async function startProvider(): Promise<void> {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const provider = new Provider(PROVIDER_URL, {
    clients: [client],
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    cookies: { keys: [randomUUID()] },
    features: { devInteractions: { enabled: false } },
    ttl: { AccessToken: HOUR, Grant: HOUR, IdToken: HOUR, Interaction: HOUR, Session: HOUR },
    clientBasedCORS: (_context, origin) => origin === PREVIEW_URL,
    findAccount: (_context, sub) => ({ accountId: sub, claims: () => ({ sub }) }),
  });

  provider.use(async (context, next) => {
    if (!context.path.startsWith('/interaction/')) return next();

    const accountId = context.URL.searchParams.get('login');
    if (!accountId) {
      context.body = loginPage();
      return;
    }
    const grant = new provider.Grant({ accountId, clientId: DEV_CLIENT_ID });
    grant.addOIDCScope('openid');
    const result = { login: { accountId }, consent: { grantId: await grant.save() } };
    context.redirect(await provider.interactionResult(context.req, context.res, result));
  });

  await once(provider.listen(PORTS.provider, HOST), 'listening');
}
