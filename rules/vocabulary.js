export const STATUS_LABELS = {
  registered: 'Registered',
  allocated: 'Allocated',
  assigned: 'Assigned',
  in_progress: 'In progress',
  installed: 'Installed',
  failed: 'Failed',
  verified: 'Verified',
  rejected: 'Rejected',
};
export const STATUSES = Object.keys(STATUS_LABELS);

/** Work an installer has still to do. */
export const OPEN_STATUSES = ['assigned', 'in_progress'];
/** Meters that are on a wall. */
export const FITTED_STATUSES = ['installed', 'verified'];
/** Meters that wait for a supervisor to assign them again. */
export const REWORK_STATUSES = ['failed', 'rejected'];
export const UNFINISHED_STATUSES = [...OPEN_STATUSES, ...REWORK_STATUSES];

export const VISIT_OUTCOMES = ['installed', 'failed'];
export const VERDICTS = ['verified', 'rejected'];
/** What an installer's phone keeps: a record can be amended until it is reviewed. */
export const ON_PHONE_STATUSES = [...UNFINISHED_STATUSES, 'installed'];

/** Each step, and an edit, as the button that takes it, as a line of history, and as a deed done to %. */
export const STEP_WORDS = Object.fromEntries(
  Object.entries({
    allocate: ['Allocate', 'Allocated', 'allocated %'],
    assign: ['Assign', 'Assigned', 'assigned %'],
    start: ['Start', 'Started', 'started %'],
    install: ['Complete installation', 'Installed', 'installed %'],
    fail: ['Report failure', 'Failed', 'reported % as failed'],
    verify: ['Verify', 'Verified', 'verified %'],
    reject: ['Reject', 'Rejected', 'rejected %'],
    recall: ['Recall', 'Recalled', 'recalled %'],
    unassign: ['Unassign', 'Unassigned', 'unassigned %'],
    release: ['Release the job', 'Job released', 'released the job of %'],
    pair: ['Give it a meter', 'Took a waiting job', 'gave % a waiting job'],
    change_meter: ['Change meter', 'Meter changed', 'moved a job to or from %'],
    withdraw: ['Withdraw', 'Withdrawn', 'withdrew %'],
    reinstate: ['Reinstate', 'Reinstated', 'reinstated %'],
    undo_start: ['Undo start', 'Start undone', 'undid the start of %'],
    edit: ['Save details', 'Details changed', 'changed the details of %'],
    amend: ['Correct the record', 'Record corrected', 'corrected %'],
  }).map(([name, [action, title, deed]]) => [name, { action, title, deed }]),
);

export const ROLE_LABELS = { staff: 'Utility staff', map_user: 'Supervisor', installer: 'Installer' };
export const ROLES = Object.keys(ROLE_LABELS);

export const FAILURE_REASONS = {
  customer_absent: { label: 'Customer absent', side: 'customer' },
  access_refused: { label: 'Access refused', side: 'customer' },
  wiring_unsafe: { label: 'Wiring unsafe', side: 'customer' },
  no_space: { label: 'No space for the meter', side: 'customer' },
  already_metered: { label: 'Already metered', side: 'customer' },
  suspected_tampering: { label: 'Suspected tampering', side: 'customer' },
  address_not_found: { label: 'Address not found', side: 'ours' },
  wrong_meter_type: { label: 'Wrong meter type', side: 'ours' },
  meter_faulty: { label: 'Meter faulty', side: 'ours' },
  no_supply: { label: 'No supply', side: 'ours' },
  other: { label: 'Other', side: 'ours' },
};

/** The failures that another meter would mend. */
export const METER_FAULTS = ['meter_faulty', 'wrong_meter_type'];

/** For such a failure, its `label` and whether the meter itself `isBroken`. Otherwise null. */
export const meterFaultOf = (reason) =>
  METER_FAULTS.includes(reason) ? { label: FAILURE_REASONS[reason].label, isBroken: reason === 'meter_faulty' } : null;

export const countOf = (counts, statuses) => statuses.reduce((sum, status) => sum + (counts[status] ?? 0), 0);

export const everyStatus = (counts) => Object.fromEntries(STATUSES.map((status) => [status, counts?.[status] ?? 0]));

export const plural = (count, one, many = `${one}s`) => `${count.toLocaleString('en')} ${count === 1 ? one : many}`;

export const photosOnPhoneInWords = (count) => `${plural(count, 'photo')} still on the phone`;

export const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
