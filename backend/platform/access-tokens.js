import { createSigner, createVerifier } from 'fast-jwt';
import { Refusal, SECOND } from '#rules';

/** A token names a user and nothing else: role and status are looked up, so a change acts at once. */
export function createAccessTokens(cipher, lifetimeSeconds) {
  const key = cipher.derive('access tokens');
  const sign = createSigner({ key, algorithm: 'HS256', expiresIn: lifetimeSeconds * SECOND });
  const verify = createVerifier({ key, algorithms: ['HS256'], cache: 20_000, requiredClaims: ['sub', 'exp'] });
  return {
    issue: (uid) => sign({ sub: uid }),
    read(token) {
      try {
        const { sub, exp } = verify(token);
        return { uid: sub, expiresAt: exp * SECOND };
      } catch {
        throw new Refusal('not_signed_in');
      }
    },
  };
}
