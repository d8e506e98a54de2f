import rateLimit from '@fastify/rate-limit';
import { HOUR, MINUTE, Refusal } from '#rules';

// A whole crew may share one address.
const PEOPLE_PER_ADDRESS = 25;

/**
 * Gives the hook that counts a request: per account, and per address where there is no account. The
 * `app.signInLimits` hooks also count mailed codes, per e-mail address first.
 */
export async function addRateLimits(app, { config }) {
  await app.register(rateLimit, { global: false });

  function limit(max, timeWindow, keyGenerator) {
    const count = app.createRateLimit({ max, timeWindow, keyGenerator, cache: 50_000 });
    return async (request, reply) => {
      const { isExceeded, ttlInSeconds } = await count(request);
      if (!isExceeded) return;
      reply.header('retry-after', ttlInSeconds);
      throw new Refusal('too_fast', `Too many requests. Try again in ${ttlInSeconds} seconds.`);
    };
  }

  const perAccount = limit(config.requestsPerMinute, MINUTE, (request) => request.account.uid);
  const perAddress = limit(config.requestsPerMinute * PEOPLE_PER_ADDRESS, MINUTE, (request) => request.ip);

  app.decorate('signInLimits', [
    limit(config.signInsPerHour, HOUR, (request) => request.body.email),
    limit(config.signInsPerHour * PEOPLE_PER_ADDRESS, HOUR, (request) => request.ip),
  ]);
  return (request, reply) => (request.account ? perAccount : perAddress)(request, reply);
}
