import { audience, Refusal } from '#rules';
import { byteaText } from '#platform/database/index.js';
import { storedResult } from '#platform/writes.js';
import { eventsFor } from './events.js';
import { judge } from './judge.js';
import { planChange } from './plan.js';
import { toMeter } from './rows.js';

const LOST_A_RACE = ['40001', '40P01'];
const MOST_ROUNDS = 10;

// One statement, so that a stored result and the meter it changed are seen together or not at all.
const READ = `
  select m.*, i.work_day as reviewed_day, i.first_attempt as reviewed_first_attempt, k.request, k.result,
    case when m.installer_id = actor_uid() then held_since(m.serial) end as assigned_at,
    exists (select from users where uid = $3 and role = 'installer' and status = 'active') as assignable,
    exists (select from organisations where id = $4 and type = 'map' and active) as allocatable
  from (select) one
    left join idempotency_keys k on k.key = $2
    left join meters m on m.serial = any ($1)
    left join lateral (
      select work_day, first_attempt from installations
      where m.status = 'installed' and serial = m.serial and version = m.version limit 1
    ) i on true`;

function announce({ live, push, cipher, log }, { changes, notices, plan }, recipients) {
  const messages = recipients.map(({ notice, id, to_uid: uid, devices }) => {
    const { type, meterSerial, count, text } = notices[notice];
    return {
      uid,
      devices,
      notification: { id: String(id), toUid: uid, type, meterSerial, count, text, read: false, at: plan.at },
    };
  });
  live.publish([
    ...eventsFor(changes),
    ...messages.map(({ uid, notification }) => ({
      to: [audience.user(uid)],
      frame: { type: 'notification.created', notification },
    })),
  ]);
  for (const { uid, devices, notification } of messages) {
    for (const [sessionId, sealed] of devices ?? []) {
      const pushToken = cipher.open('push token', Buffer.from(sealed, 'base64'));
      // The change is committed, and the list has the notification, whatever becomes of its push.
      Promise.resolve()
        .then(() => push.send({ uid, sessionId, pushToken, message: { notification } }))
        .catch((error) => log.warn({ err: error }, 'a push was not sent'));
    }
  }
}

/**
 * The one path by which statuses change: read, judge by the rules, write everything in one call, announce.
 * If the meters change between the read and the write, it starts again and judges what is there now.
 *
 * `command` is `{ to, meters: [{ serial, expectedVersion }], … }`. `complete(planned)` gives
 * `{ result }`, the reply, and may add `plan` entries and `photoContents`.
 */
export async function changeStatus(platform, account, command, complete) {
  const { db, cipher, live, now } = platform;
  const { query } = db.as(account);
  const serials = command.meters.map(({ serial }) => serial);
  const key = account.write?.key;
  const request = `${command.to} ${serials[0]}`;

  for (let round = 0; round < MOST_ROUNDS; round += 1) {
    const found = await query(READ, [serials, key, command.installerId, command.mapOrgId]);
    const [first] = found;
    if (first.request) return storedResult(cipher, first, request);

    const rows = found.filter(({ serial }) => serial);
    const state = {
      rows,
      meters: new Map(rows.map((row) => [row.serial, toMeter(cipher, row)])),
      target: first,
      at: now(),
    };
    await judge(platform, account, command, state);
    const planned = planChange(cipher, account, command, state);
    const { result, plan, photoContents = [] } = await complete(planned);
    const replay = key && {
      key,
      request,
      result: byteaText(cipher.seal('result', result)),
    };

    try {
      const written = JSON.stringify({ ...planned.plan, ...plan, replay });
      announce(
        platform,
        planned,
        await query('select * from apply_changes($1, $2, $3, $4)', [
          written,
          ...[0, 1, 2].map((index) => photoContents[index]),
        ]),
      );
      return result;
    } catch (error) {
      if (LOST_A_RACE.includes(error.code)) continue;
      // With the connection gone, the commit may have happened all the same.
      if (!(error instanceof Refusal) && error.severity !== 'ERROR') live.publish([{ gap: true }]);
      throw error;
    }
  }
  throw new Refusal('unavailable', 'Those meters are changing too fast. Try again.');
}
