import Fastify from 'fastify';
import { SignJWT, exportJWK, generateKeyPair } from 'jose';
import { onTestFinished } from 'vitest';

/** The part of an OpenID provider that the server talks to. It stops when the test ends. */
export async function startIssuer() {
  const { publicKey, privateKey } = await generateKeyPair('ES256');
  const keys = [{ ...(await exportJWK(publicKey)), kid: 'current' }];
  const issuer = {
    isDown: false,
    sign(claims = {}, { key = privateKey, kid = 'current' } = {}) {
      const exp = Date.now() / 1000 + 600;
      return new SignJWT({ iss: issuer.url, aud: 'ios-app', sub: 'sam', exp, ...claims })
        .setProtectedHeader({ alg: 'ES256', kid })
        .sign(key);
    },
  };

  const app = Fastify();
  app.addHook('onRequest', async (_request, reply) => issuer.isDown && reply.status(502).send());
  app.get('/.well-known/openid-configuration', () => ({ jwks_uri: `${issuer.url}/keys` }));
  app.get('/keys', () => ({ keys }));
  issuer.url = await app.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => app.close());
  return issuer;
}
