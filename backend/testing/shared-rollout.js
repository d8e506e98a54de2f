import { afterAll, afterEach, beforeAll } from 'vitest';
import { caller } from './caller.js';
import { startRollout } from './rollout.js';
import { startStandIn } from './stand-in.js';

/** One stand-in for a whole test file. The object fills, before the first test, with the rollout, `backend` and `anyone`. */
export function sharedRollout(settings) {
  const world = {};
  beforeAll(async () => {
    const backend = await startStandIn(settings);
    Object.assign(world, { backend, anyone: caller(backend.url) });
    Object.assign(world, await startRollout(backend));
  });
  afterEach(() => world.backend.setClock(Date.now()));
  afterAll(() => world.backend.close());
  return world;
}

/** The status and body of a call that must be refused, as one object. */
export const refusalOf = (call) =>
  call.then(
    () => Promise.reject(new Error('The call was not refused.')),
    (error) => (error.status ? { status: error.status, ...error.body } : Promise.reject(error)),
  );

/** The statuses of calls made at once, in ascending order. */
export const statusesOf = async (calls) =>
  (await Promise.allSettled(calls)).map(({ reason }) => (reason ? reason.status : 200)).sort();

/** Every item of a list, fetched page by page. `path` has a query already. */
export async function everyPage(user, path) {
  const all = [];
  for (let next = ''; next !== null;) {
    const { items, nextCursor } = await user.get(path + next);
    all.push(...items);
    next = nextCursor && `&cursor=${nextCursor}`;
  }
  return all;
}

/** Takes what a listener has heard so far. The pong proves that nothing sent before it is still on its way. */
export async function drain({ socket, frames, ofType }) {
  socket.send(JSON.stringify({ type: 'ping' }));
  while (!ofType('pong').length) await new Promise((resolve) => socket.once('message', resolve));
  return frames.splice(0).filter(({ type }) => type !== 'pong');
}
