// A stand-in in a process of its own, for test runners that cannot load the backend. It ends with its parent.
import { signIn } from './caller.js';
import { startRollout } from './rollout.js';
import { startStandIn } from './stand-in.js';

const backend = await startStandIn();
const rollout = await startRollout(backend);
const serials = {};
for (const status of ['registered', 'allocated', 'assigned', 'in_progress', 'installed', 'failed']) {
  serials[status] = (await rollout.meterIn(status)).serial;
}

process.on('disconnect', () => backend.close());
process.on('message', async (who) => process.send(await signIn(backend, rollout[who].email)));
process.send({ url: backend.url, serials });
