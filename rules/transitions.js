import { Refusal } from './refusals.js';
import { maySee } from './visibility.js';
import { FITTED_STATUSES, OPEN_STATUSES, ROLE_LABELS, STATUS_LABELS } from './vocabulary.js';

/** For each status, the statuses it may become and the role that may do it. */
const TRANSITIONS = {
  registered: { allocated: 'staff' },
  allocated: { assigned: 'map_user' },
  assigned: { assigned: 'map_user', in_progress: 'installer' },
  in_progress: { assigned: 'map_user', installed: 'installer', failed: 'installer' },
  installed: { verified: 'staff', rejected: 'staff' },
  failed: { assigned: 'map_user' },
  rejected: { assigned: 'map_user' },
  verified: {},
};

export const mayMove = (user, meter, to) => TRANSITIONS[meter.status][to] === user.role && maySee(user, meter);

export const hasCustomerDetails = ({ customer }) => customer?.lat != null;

export const mayEditCustomer = (user, meter) =>
  user.role === 'map_user' && maySee(user, meter) && !FITTED_STATUSES.includes(meter.status);

/** Rework may go back to the same installer; an open job must change hands. */
export const needsAnotherInstaller = (meter) => OPEN_STATUSES.includes(meter.status);

export function assignLabel(meter) {
  if (meter.status === 'allocated') return 'Assign';
  return needsAnotherInstaller(meter) ? 'Reassign' : 'Assign again';
}

/** Why `user` may not make this move, or null when they may. The version is checked before this. */
export function objectionTo(user, meter, { to, installerId }) {
  if (!mayMove(user, meter, to)) {
    const role = TRANSITIONS[meter.status][to];
    const [now, next] = [meter.status, to].map((status) => STATUS_LABELS[status].toLowerCase());
    const why = role ? `That step belongs to another role: ${ROLE_LABELS[role]}.` : null;
    const never = now === next ? `That meter is already ${now}.` : `A meter that is ${now} cannot become ${next}.`;
    return new Refusal('not_allowed', why ?? never);
  }
  if (to !== 'assigned') return null;
  if (!hasCustomerDetails(meter)) return new Refusal('customer_required');
  if (needsAnotherInstaller(meter) && meter.installerId === installerId) {
    return Refusal.ofField('installerId', 'That installer already holds this job. Choose another.');
  }
  return null;
}

/** The status that each kind of queued action leads to. */
export const ACTION_STATUS = { start: 'in_progress', install: 'installed', fail: 'failed' };

/** Who last changed `what`, and how. Staff's names are not shown outside the utility. */
export function changeInWords({ to, byName, installerName }, what, time) {
  const deeds = {
    assigned: `assigned ${what} to ${installerName}`,
    in_progress: `started ${what}`,
    failed: `reported ${what} as failed`,
  };
  return `${byName ?? ROLE_LABELS.staff} ${deeds[to] ?? `${to} ${what}`} at ${time}.`;
}
