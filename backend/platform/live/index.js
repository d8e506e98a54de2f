import { randomUUID } from 'node:crypto';
import { CLOSE_CODES, Refusal } from '#rules';
import { createHub } from './hub.js';
import { startPresence } from './presence.js';
import { createSender, startListener } from './relay.js';

/**
 * Live events. Call `publish` after commit, with any of:
 * `{ to, frame }` for the audiences in `to`; `{ account }` when that uid's rights or sessions changed;
 * `{ gap: true }` when events may have been lost.
 */
export async function startLive({ config, db, accounts, log }) {
  const processId = randomUUID();
  const hub = createHub();
  const resync = (members) => hub.send(members, { type: 'resync' });

  function join(member, account) {
    member.account = account;
    hub.join(member);
    presence.note(member);
  }

  function leave(member) {
    if (!hub.members.has(member)) return;
    hub.leave(member);
    presence.note(member);
  }

  // The member hears nothing from the moment its rights are in doubt until they are known again.
  async function reseat(member) {
    leave(member);
    try {
      const account = await accounts.find(member.account);
      if (member.socket.readyState !== member.socket.OPEN) return;
      join(member, account);
      resync([member]);
    } catch (error) {
      member.socket.close(error instanceof Refusal ? CLOSE_CODES.notSignedIn : CLOSE_CODES.restarting);
    }
  }

  async function recheckEveryone() {
    const members = [...hub.members];
    if (!members.length) return;
    const outdated = await accounts.outdated(members.map(({ account }) => account));
    for (const member of members) if (outdated.has(member.account)) reseat(member);
  }

  function onGap() {
    accounts.forget();
    resync(hub.members);
    recheckEveryone().catch((error) => log.warn({ err: error }, 'accounts could not be checked'));
  }

  function onMessage(message) {
    if (message.frame) hub.deliver(message);
    else if (message.gap) onGap();
    else if (message.account) {
      accounts.forget(message.account);
      [...hub.socketsOf(message.account)].forEach(reseat);
    }
  }

  const sender = db.embedded ? null : createSender({ db, processId });
  const listener = db.embedded ? null : await startListener({ ...config, processId, log, onMessage });

  function publish(messages) {
    messages.forEach(onMessage);
    sender?.send(messages);
  }

  const presence = await startPresence({ db, hub, processId, publish, log });

  return {
    hub,
    join,
    leave,
    publish,
    async stop() {
      [...hub.members].forEach(leave);
      await presence.stop();
      await Promise.all([sender?.stop(), listener?.stop()]);
    },
  };
}
