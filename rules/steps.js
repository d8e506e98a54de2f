import { OPEN_STATUSES, UNFINISHED_STATUSES } from './vocabulary.js';

/** In `sets`: the value that the request gives. */
export const GIVEN = 'given';
/** In `sets`: the value that the other of the step's two meters had. */
export const OTHERS = 'others';

const [STAFF, SUPERVISOR, HOLDER] = [['staff'], ['map_user'], ['installer']];
const WITH_COMPANY = ['allocated', ...UNFINISHED_STATUSES];
const OFF_THE_LIST = { installerId: null, startedAt: null, deliveredAt: null };
const IN_THE_FIELD = { startedAt: null, deliveredAt: GIVEN };

/**
 * Every step that a meter can take. The server, the database's own checks and the app all follow this table.
 *
 *   by, from, to  who may take it, from which statuses, and to which. `fromInactive` replaces `from` for a meter at an
 *                 inactive company. `toByOther` gives the status from the other meter's.
 *   has           what else must be so: whether the meter has a `job`, and whether it is `withdrawn` (usually not)
 *   sets          the fields that it changes
 *   tells         who is notified, and of what. Whoever takes the step never is.
 *   mayCancelJob  true where the job that is left without a meter may be cancelled in the same request
 *   corrects      true for a correction, which the transitions route does not reach
 */
export const STEPS = {
  allocate: {
    by: STAFF,
    from: ['registered'],
    to: 'allocated',
    sets: { mapOrgId: GIVEN },
    tells: { company: 'allocated' },
  },
  assign: {
    by: SUPERVISOR,
    from: WITH_COMPANY,
    to: 'assigned',
    has: { job: true },
    sets: { ...OFF_THE_LIST, installerId: GIVEN },
    tells: { holder: 'assigned', formerHolder: 'lost' },
  },
  start: { by: HOLDER, from: ['assigned'], to: 'in_progress', sets: { ...IN_THE_FIELD, startedAt: GIVEN } },
  install: {
    by: HOLDER,
    from: ['in_progress'],
    to: 'installed',
    sets: IN_THE_FIELD,
    tells: { staff: 'installed', company: 'installed' },
  },
  fail: {
    by: HOLDER,
    from: ['in_progress'],
    to: 'failed',
    sets: IN_THE_FIELD,
    tells: { staff: 'failed', company: 'failed' },
  },
  verify: { by: STAFF, from: ['installed'], to: 'verified', tells: { holder: 'verified', company: 'verified' } },
  reject: { by: STAFF, from: ['installed'], to: 'rejected', tells: { holder: 'rejected', company: 'rejected' } },

  recall: {
    corrects: true,
    by: STAFF,
    from: ['allocated'],
    fromInactive: WITH_COMPANY,
    to: 'registered',
    sets: { ...OFF_THE_LIST, mapOrgId: null, jobId: null },
    tells: { company: 'recalled', formerHolder: 'removed' },
  },
  unassign: {
    corrects: true,
    by: SUPERVISOR,
    from: [...OPEN_STATUSES, 'failed'],
    to: 'allocated',
    sets: OFF_THE_LIST,
    tells: { formerHolder: 'removed' },
  },
  release: {
    corrects: true,
    by: SUPERVISOR,
    from: ['allocated'],
    to: 'allocated',
    has: { job: true },
    sets: { jobId: null },
    mayCancelJob: true,
  },
  pair: {
    corrects: true,
    by: SUPERVISOR,
    from: ['allocated'],
    to: 'allocated',
    has: { job: false },
    sets: { jobId: GIVEN },
  },
  change_meter: {
    corrects: true,
    by: SUPERVISOR,
    from: WITH_COMPANY,
    // With another meter, a job that came back goes out again.
    toByOther: {
      allocated: 'allocated',
      assigned: 'assigned',
      in_progress: 'in_progress',
      failed: 'assigned',
      rejected: 'assigned',
    },
    sets: { jobId: OTHERS, installerId: OTHERS, startedAt: OTHERS, deliveredAt: null },
    tells: { holder: 'swapped' },
  },
  withdraw: {
    corrects: true,
    by: [...STAFF, ...SUPERVISOR],
    from: ['registered', ...WITH_COMPANY],
    to: 'registered',
    sets: { ...OFF_THE_LIST, jobId: null, withdrawn: true },
    tells: { staff: 'withdrawn', company: 'withdrawn', formerHolder: 'removed' },
  },
  reinstate: {
    corrects: true,
    by: STAFF,
    from: ['registered'],
    to: 'registered',
    has: { withdrawn: true },
    sets: { mapOrgId: null, withdrawn: false },
  },
  undo_start: { corrects: true, by: HOLDER, from: ['in_progress'], to: 'assigned', sets: IN_THE_FIELD },
  amend: { corrects: true, by: HOLDER, from: ['installed'], to: 'installed', sets: IN_THE_FIELD },
};

const stepNames = (wanted) => Object.keys(STEPS).filter((name) => wanted(STEPS[name], name));

/** The kinds that `POST /corrections` takes. An amendment has a route of its own. */
export const CORRECTIONS = stepNames(({ corrects }, name) => corrects && name !== 'amend');

/** The specification's transition to a status, if there is one. */
export const stepTo = (status) => stepNames(({ corrects, to }) => !corrects && to === status)[0];

/** A meter after a step. `given` holds the request's values, and `other` is the second meter of an exchange. */
export function meterAfter(name, meter, given, other) {
  const { to, toByOther, sets = {} } = STEPS[name];
  const valueOf = (field, value) => (value === GIVEN ? given[field] : value === OTHERS ? other[field] : value);
  const changed = Object.entries(sets).map(([field, value]) => [field, valueOf(field, value)]);
  return {
    ...meter,
    ...Object.fromEntries(changed),
    status: to ?? toByOther[other.status],
    version: meter.version + 1,
    revision: meter.revision + 1,
  };
}
