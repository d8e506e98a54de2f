import { Refusal, refusalOf } from '#rules';

const isDatabaseDown = (error) =>
  /^(08|57P|53300|ECONN|EPIPE|ETIMEDOUT)/.test(error.code ?? '') ||
  /connection (terminated|error)|timeout exceeded/i.test(error.message);

function refusalFor(error) {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) return new Refusal('too_large', `That is too large to send: ${error.message}.`);
  if (error.statusCode >= 400 && error.statusCode < 500) return new Refusal('invalid_input', error.message);
  return new Refusal(isDatabaseDown(error) ? 'unavailable' : 'server_fault');
}

/** The validator's errors as the refusal that a form would give. */
export const refuseInput = (errors) =>
  refusalOf(errors.map(({ instancePath, message }) => ({ path: instancePath.split('/').filter(Boolean), message })));

/** Every failure leaves as `{ code, message }`. What went wrong inside the server goes only to the log. */
export function answerError(error, request, reply) {
  const refusal = refusalFor(error);
  if (refusal !== error && refusal.status >= 500) request.log.error({ err: error, req: request }, 'request failed');
  else request.log.info({ req: request, code: refusal.code, uid: request.account?.uid }, 'request refused');
  if (refusal.details.retryAfter) reply.header('retry-after', refusal.details.retryAfter);
  reply.code(refusal.status).type('application/json').send(JSON.stringify(refusal));
}
