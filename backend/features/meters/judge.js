import { captureTime, changeInWords, listInWords, objectionTo, Refusal, timeIn } from '#rules';
import { installerUpdated } from '#platform/live/presence.js';
import { NOT_YOURS } from './customer.js';
import { EVENT_COLUMNS, toStatusEvent } from './rows.js';

/** One refusal for a whole request: the first fault, with every serial that shares it. */
function refusalFor(faults, requested) {
  const { code, message, details } = faults[0].refusal;
  const serials = [...new Set(faults.filter(({ refusal }) => refusal.code === code).map(({ serial }) => serial))];
  const atFault = requested > 1 ? ` Nothing was changed. At fault: ${listInWords(serials, 5)}.` : '';
  return new Refusal(code, message + atFault, { ...details, serials });
}

/** An installer who has lost the meter learns only that it changed, and their supervisors learn of the install. */
async function refuseInstaller(
  { db, live },
  account,
  { meters: [{ serial, expectedVersion }], installCapturedAt },
  at,
) {
  const { query } = db.as(account);
  const [{ since }] = await query('select held_since($1) as since', [serial]);
  if (!since) return new Refusal('not_allowed', NOT_YOURS);
  if (installCapturedAt) {
    const captured = captureTime(installCapturedAt, since, at).at;
    const [{ noted }] = await query('select note_refused_record($1, $2, $3, $4) as noted', [
      serial,
      expectedVersion,
      captured,
      at,
    ]);
    if (noted) live.publish([installerUpdated(account.uid, account.orgId)]);
  }
  return new Refusal('version_changed');
}

/** Tells a supervisor or reviewer who got there first, and with what. */
async function refuseOvertaken({ db, cipher }, account, serial, requested) {
  const [row] = await db
    .as(account)
    .query(`select ${EVENT_COLUMNS} from status_events e where serial = $1 order by version desc limit 1`, [serial]);
  const news = row && changeInWords(toStatusEvent(cipher, row), serial, timeIn(row.at, account.timeZone));
  return new Refusal('version_changed', news && (requested > 1 ? news : `${news} Your change was not made.`));
}

function targetFault({ to }, { assignable, allocatable }) {
  if (to === 'assigned' && !assignable)
    return Refusal.ofField('installerId', 'Choose an active installer of your company.');
  if (to === 'allocated' && !allocatable) return Refusal.ofField('mapOrgId', 'Choose an active provider company.');
  return null;
}

/** Throws unless the whole command may go ahead. Visibility comes first, then versions, then the rules. */
export async function judge(platform, account, command, { meters, target, at }) {
  const missing = () =>
    account.role === 'staff'
      ? new Refusal('not_found', 'That serial is not registered.')
      : new Refusal('not_allowed', NOT_YOURS);
  const isStale = (meter, expected) => expected !== undefined && meter.version !== expected;
  const checks = [
    (meter) => !meter && missing(),
    (meter, { expectedVersion }) => isStale(meter, expectedVersion) && new Refusal('version_changed'),
    (meter) => objectionTo(account, meter, command),
  ];
  for (const check of checks) {
    const faults = command.meters
      .map((wanted) => ({ serial: wanted.serial, refusal: check(meters.get(wanted.serial), wanted) }))
      .filter(({ refusal }) => refusal);
    if (!faults.length) continue;
    if (account.role === 'installer' && check !== checks.at(-1))
      throw await refuseInstaller(platform, account, command, at);
    if (faults[0].refusal.code === 'version_changed')
      faults[0].refusal = await refuseOvertaken(platform, account, faults[0].serial, command.meters.length);
    throw refusalFor(faults, command.meters.length);
  }
  const fault = targetFault(command, target);
  if (fault) throw fault;
}
