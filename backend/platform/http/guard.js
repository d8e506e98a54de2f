import { Refusal } from '#rules';

/**
 * Every route needs a signed-in user unless its config says `public: true`; `roles` narrows it further.
 * `countRequest` is the rate limit, which counts refused requests too.
 */
export function addGuard(app, { accessTokens, accounts }, countRequest) {
  app.decorateRequest('account', null);
  app.addHook('onRequest', async (request, reply) => {
    const { public: isPublic, roles } = request.routeOptions.config;
    // A public POST may answer with tokens.
    if (!isPublic || request.method === 'POST') reply.header('cache-control', 'no-store');
    if (isPublic || request.is404) return countRequest(request);
    const [, token] = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '') ?? [];
    try {
      request.account = await accounts.find(accessTokens.read(token));
    } finally {
      await countRequest(request);
    }
    if (roles && !roles.includes(request.account.role)) throw new Refusal('not_allowed');
  });
}

export const PUBLIC = { public: true };
export const STAFF = { roles: ['staff'] };
export const SUPERVISORS = { roles: ['map_user'] };
export const OVERSEERS = { roles: ['staff', 'map_user'] };
export const INSTALLERS = { roles: ['installer'] };
