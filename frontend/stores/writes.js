import { createStore } from 'zustand/vanilla';
import { Refusal } from '@rules';
import { backoffMs } from '@/services/backoff';
import { RequestFailure } from '@/services/http';
import { announce } from './toasts';

const OFFLINE = 'There is no connection, so nothing was changed. Try again when it is back.';
const NOT_ARRIVED = 'That did not reach the server, so nothing was changed. Try again.';
const ARRIVED = 'The server has answered: your change went through.';
const NEVER_KNOWN = 'You were signed out before the server said whether that went through.';

const isAnswer = ({ status }) => status > 0 && status < 500;

/**
 * Sends changes so that their outcome is always known. One that gets no answer is asked about, by its key, until the
 * server says whether it went through. Meanwhile it is counted in `store.unanswered`.
 */
export function createWrites({ http, connection, newId, timing }) {
  const store = createStore(() => ({ unanswered: 0 }));
  const count = (step) => store.setState(({ unanswered }) => ({ unanswered: unanswered + step }));

  const pauseUntilChange = (ms) =>
    new Promise((resolve) => {
      const timer = setTimeout(end, ms);
      const unsubscribe = connection.store.subscribe((now, before) => now.state !== before.state && end());
      function end() {
        clearTimeout(timer);
        unsubscribe();
        resolve();
      }
    });

  async function settle(key) {
    for (let failures = 0; ; failures += 1) {
      try {
        return await http.post('/writes/settle', { key });
      } catch (failure) {
        if (failure.status === 401) throw new Refusal('not_signed_in', NEVER_KNOWN);
        await pauseUntilChange(backoffMs(failures, timing.reconnectFirstMs, timing.reconnectMostMs));
      }
    }
  }

  const write = (method) => async (url, data) => {
    const { state, inDoubt } = connection.store.getState();
    if ((inDoubt || ['offline', 'reconnecting'].includes(state)) && !(await http.isReachable()))
      throw new RequestFailure(0, { message: OFFLINE });
    const key = newId();
    try {
      return await http[method](url, data, { headers: { 'idempotency-key': key } });
    } catch (failure) {
      if (isAnswer(failure)) throw failure;
      count(1);
      const { done, result } = await settle(key).finally(() => count(-1));
      if (!done)
        throw new Refusal('unavailable', failure.status ? `${failure.message} Nothing was changed.` : NOT_ARRIVED);
      announce(ARRIVED);
      return result;
    }
  };

  return { store, post: write('post'), put: write('put'), patch: write('patch'), delete: write('delete') };
}
