import rateLimit from '@fastify/rate-limit';
import { MINUTE, Refusal } from '#rules';

// A whole crew may share one address.
export const PEOPLE_PER_ADDRESS = 25;

/** A request's network address. One IPv6 subscriber has a whole /64 of them. */
export const networkOf = (request) => rateLimit.normalizeIP(request.ip);

export const tooFast = (retryAfter) =>
  new Refusal('too_fast', `Too many requests. Try again in ${retryAfter} seconds.`, { retryAfter });

/** Gives the hook that counts a request: per account, and per address where there is no account. */
export async function addRateLimits(app, { config }) {
  await app.register(rateLimit, { global: false });

  function limit(max, keyGenerator) {
    const count = app.createRateLimit({ max, timeWindow: MINUTE, keyGenerator, cache: 50_000 });
    return async (request) => {
      const { isExceeded, ttlInSeconds } = await count(request);
      if (isExceeded) throw tooFast(ttlInSeconds);
    };
  }

  const perAccount = limit(config.requestsPerMinute, (request) => request.account.uid);
  const perAddress = limit(config.requestsPerMinute * PEOPLE_PER_ADDRESS, networkOf);
  return (request) => (request.account ? perAccount : perAddress)(request);
}
