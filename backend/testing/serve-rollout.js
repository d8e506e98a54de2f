// A stand-in in a process of its own, for test runners that cannot load the backend. It ends with its parent.
import { signIn } from './caller.js';
import { newPhoto, startRollout } from './rollout.js';
import { startStandIn } from './stand-in.js';

const backend = await startStandIn();
const rollout = await startRollout(backend);
const serials = {};
for (const status of ['registered', 'allocated', 'assigned', 'in_progress', 'installed', 'failed']) {
  serials[status] = (await rollout.meterIn(status)).serial;
}

const REQUESTS = {
  signIn: (who) => signIn(backend, rollout[who].email),
  meterIn: (status, who) => rollout.meterIn(status, { installer: rollout[who] }),
  call: (who, verb, ...request) => rollout[who][verb](...request),
  codeFor: backend.codeFor,
  photo: async () => (await newPhoto(1600, 1200)).toString('base64'),
};

process.on('disconnect', () => backend.close());
process.on('message', async ([name, ...args]) => process.send(await REQUESTS[name](...args)));
process.send({ url: backend.url, serials });
