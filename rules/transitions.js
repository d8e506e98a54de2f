import { Refusal } from './refusals.js';
import { STEPS, stepTo } from './steps.js';
import { maySee } from './visibility.js';
import {
  FITTED_STATUSES,
  OPEN_STATUSES,
  REWORK_STATUSES,
  ROLE_LABELS,
  STATUS_LABELS,
  STEP_WORDS,
} from './vocabulary.js';

const inWords = (status) => STATUS_LABELS[status].toLowerCase();

/** Why this step is not open to this user on this meter, or null. */
function obstacleTo(user, meter, name) {
  const { by, from, fromInactive = from, to, corrects, has = {} } = STEPS[name];
  if (Boolean(meter.withdrawn) !== Boolean(has.withdrawn))
    return meter.withdrawn ? 'That meter is withdrawn.' : 'That meter is not withdrawn.';
  if (!(meter.companyActive === false ? fromInactive : from).includes(meter.status)) {
    if (corrects) return `“${STEP_WORDS[name].action}” is not for a meter that is ${inWords(meter.status)}.`;
    if (to === meter.status) return `That meter is already ${inWords(to)}.`;
    return `A meter that is ${inWords(meter.status)} cannot become ${inWords(to)}.`;
  }
  if (!by.includes(user.role) || !maySee(user, meter))
    return `That step belongs to another role: ${ROLE_LABELS[by[0]]}.`;
  // A transition asks for the missing details instead.
  if (corrects && has.job !== undefined && has.job !== Boolean(meter.customer))
    return has.job ? 'That meter has no job.' : 'That meter already has a job.';
  return null;
}

export const mayTake = (user, meter, step) => !obstacleTo(user, meter, step);

export const mayMove = (user, meter, to) => Boolean(stepTo(to)) && mayTake(user, meter, stepTo(to));

export const hasCustomerDetails = ({ customer }) => customer?.lat != null;

export const mayEditCustomer = (user, meter) =>
  user.role === 'map_user' && maySee(user, meter) && !meter.withdrawn && !FITTED_STATUSES.includes(meter.status);

/** Rework may go back to the same installer; an open job must change hands. */
export const needsAnotherInstaller = (meter) => OPEN_STATUSES.includes(meter.status);

export function assignLabel(meter) {
  if (meter.status === 'allocated') return 'Assign';
  return needsAnotherInstaller(meter) ? 'Reassign' : 'Assign again';
}

/** Why `user` may not take this step, or null when they may. The version is checked before this. */
export function objectionTo(user, meter, { step, installerId }) {
  const obstacle = step ? obstacleTo(user, meter, step) : 'Only a correction makes a meter registered again.';
  if (obstacle) return new Refusal('not_allowed', obstacle);
  if (step !== 'assign') return null;
  if (!hasCustomerDetails(meter)) return new Refusal('customer_required');
  if (needsAnotherInstaller(meter) && meter.installerId === installerId) {
    return Refusal.ofField('installerId', 'That installer already holds this job. Choose another.');
  }
  return null;
}

/** Why `meter`'s job may not take `replacement`, or null. */
export function objectionToReplacement(meter, replacement) {
  if (!meter.customer) return new Refusal('not_allowed', 'That meter has no job.');
  if (!REWORK_STATUSES.includes(replacement.status)) return null;
  return Refusal.ofField('replacement', 'Choose a spare meter, or one whose job is still open.');
}

/** The steps that an installer's phone queues. Each is a `kind` of PendingAction. */
export const ACTION_STATUS = Object.fromEntries(
  Object.entries(STEPS).flatMap(([name, { by, to }]) => (by.includes('installer') ? [[name, to]] : [])),
);

/** Who last changed `what`, and how. Staff's names are not shown outside the utility. */
export function changeInWords({ to, correction, byName, installerName }, what, time) {
  const deed = STEP_WORDS[correction ?? stepTo(to)].deed.replace('%', what);
  const recipient = to === 'assigned' && !correction ? ` to ${installerName}` : '';
  return `${byName ?? ROLE_LABELS.staff} ${deed}${recipient} at ${time}.`;
}
