import { createAccessTokens } from '#platform/access-tokens.js';

/** Another access token for the same session, which lasts `seconds`. */
export const tokenLasting = ({ platform }, seconds, accessToken) => {
  const { sub, sid } = JSON.parse(Buffer.from(accessToken.split('.')[1], 'base64url'));
  return createAccessTokens(platform.cipher, seconds).issue({ uid: sub, sessionId: sid });
};
