import { createSigner, createVerifier } from 'fast-jwt';
import { Refusal, SECOND } from '#rules';

/** A token names a user and their session, and nothing else: the rest is looked up, so a change acts at once. */
export function createAccessTokens(cipher, lifetimeSeconds) {
  const key = cipher.derive('access tokens');
  const sign = createSigner({ key, algorithm: 'HS256', expiresIn: lifetimeSeconds * SECOND });
  const verify = createVerifier({ key, algorithms: ['HS256'], cache: 20_000, requiredClaims: ['sub', 'sid', 'exp'] });
  return {
    issue: ({ uid, sessionId }) => sign({ sub: uid, sid: sessionId }),
    read(token) {
      try {
        const { sub, sid, exp } = verify(token);
        return { uid: sub, sessionId: sid, expiresAt: exp * SECOND };
      } catch {
        throw new Refusal('not_signed_in');
      }
    },
  };
}
