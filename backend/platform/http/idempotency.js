import * as z from 'zod';

export const idempotencyKey = z.string().regex(/^[ -~]{1,200}$/, 'An Idempotency-Key is 1 to 200 ASCII characters.');

const headers = z.looseObject({ 'idempotency-key': idempotencyKey.optional() });

/** Lets every signed-in write carry an `Idempotency-Key`. It reaches the command as `account.write`. */
export function addIdempotency(app) {
  app.addHook('onRoute', (route) => {
    if (!['GET', 'HEAD'].includes(route.method) && !route.config?.public) route.schema = { ...route.schema, headers };
  });
  app.addHook('preHandler', (request, reply, done) => {
    const { account, method, url, body } = request;
    const key = request.headers['idempotency-key'];
    if (account && key) request.account = { ...account, write: { key, request: [method, url, body] } };
    done();
  });
}
