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

export const countOf = (counts, statuses) => statuses.reduce((sum, status) => sum + (counts[status] ?? 0), 0);

export const everyStatus = (counts) => Object.fromEntries(STATUSES.map((status) => [status, counts?.[status] ?? 0]));

export const plural = (count, one, many = `${one}s`) => `${count.toLocaleString('en')} ${count === 1 ? one : many}`;

export const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
