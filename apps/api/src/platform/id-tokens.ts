import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import { Refusal, serviceDown, signedOut } from './errors.ts';

/** Resolves to the provider's subject for the person, or throws a refusal. */
export type VerifyIdToken = (idToken: string) => Promise<string>;

const PROVIDER_TIMEOUT_MS = 5000;
const discoverySchema = z.object({ jwks_uri: z.url() });

async function discoverKeys(issuer: string): Promise<JWTVerifyGetKey> {
  const reply = await fetch(`${issuer.replace(/\/$/, '')}/.well-known/openid-configuration`, {
    signal: AbortSignal.timeout(PROVIDER_TIMEOUT_MS),
  });
  const { jwks_uri: keysUrl } = discoverySchema.parse(await reply.json());
  return createRemoteJWKSet(new URL(keysUrl), { timeoutDuration: PROVIDER_TIMEOUT_MS });
}

export function createIdTokenVerifier(issuer: string, clientIds: string[]): VerifyIdToken {
  let keys: JWTVerifyGetKey | undefined;

  const findKey: JWTVerifyGetKey = async (header, token) => {
    try {
      keys ??= await discoverKeys(issuer);
      return await keys(header, token);
    } catch (error) {
      const tokenIsAtFault =
        error instanceof errors.JWKSNoMatchingKey ||
        error instanceof errors.JWKSMultipleMatchingKeys ||
        error instanceof errors.JOSENotSupported;
      throw tokenIsAtFault ? signedOut() : serviceDown();
    }
  };

  return async (idToken) => {
    try {
      const { payload } = await jwtVerify(idToken, findKey, {
        issuer,
        audience: clientIds,
        requiredClaims: ['exp'],
      });
      return z.string().min(1).parse(payload.sub);
    } catch (error) {
      throw error instanceof Refusal ? error : signedOut();
    }
  };
}
