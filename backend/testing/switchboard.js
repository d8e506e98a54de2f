import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { Refusal } from '#rules';

/**
 * Faults for the real backend to show. Each switch takes a pattern for `METHOD /path`, and options
 * `{ times = 1, uid }`. `requests` lists what has arrived, and `routes` holds each route by `METHOD /path`.
 */
export function createSwitchboard() {
  const switches = new Set();
  const requests = [];
  const routes = new Map();
  const set = (kind, more) => (pattern, options) => switches.add({ kind, pattern, times: 1, ...more, ...options });

  function take(kind, request) {
    const line = `${request.method} ${request.url}`;
    const applies = (fault) =>
      fault.kind === kind && fault.pattern.test(line) && (!fault.uid || fault.uid === request.account?.uid);
    const fault = [...switches].find(applies);
    if (fault && (fault.times -= 1) === 0) switches.delete(fault);
    return fault;
  }

  return {
    requests,
    routes,
    /** Holds back the reply, already computed, for `ms`. */
    delay: set('delay', { ms: 100 }),
    /** Holds back a reply, already computed, until `release()`. `reached` resolves once it is being held. */
    hold(pattern, options) {
      const gate = new EventEmitter();
      set('hold', { gate, released: once(gate, 'released') })(pattern, options);
      return { reached: once(gate, 'reached'), release: () => gate.emit('released') };
    },
    fail: set('refuse', { code: 'server_fault' }),
    conflict: set('refuse', { code: 'version_changed' }),
    /** Lets the request commit, then cuts the connection. */
    loseReply: set('lose'),
    clear: () => switches.clear(),

    feature(app) {
      app.addHook('onRoute', (route) => {
        for (const method of [route.method].flat()) routes.set(`${method} ${route.url}`, route);
      });
      app.addHook('preHandler', async (request) => {
        requests.push({ line: `${request.method} ${request.url}`, uid: request.account?.uid });
        const fault = take('refuse', request);
        if (fault) throw new Refusal(fault.code);
      });
      app.addHook('onSend', async (request) => {
        const fault = take('delay', request);
        if (fault) await sleep(fault.ms);
        const held = take('hold', request);
        held?.gate.emit('reached');
        await held?.released;
        if (take('lose', request)) request.raw.socket.destroy();
      });
    },
  };
}
