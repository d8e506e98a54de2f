import { STATUS_LABELS } from '@rules';

export const companyOptions = (organisations = []) =>
  organisations
    .filter(({ type }) => type === 'map')
    .map(({ id, name }) => ({ value: id, label: name }))
    .sort((a, b) => a.label.localeCompare(b.label));

export const statusOptions = (statuses) => [
  { value: undefined, label: 'All' },
  ...statuses.map((value) => ({ value, label: STATUS_LABELS[value] })),
];

/** The statuses that a meter can have once it is with an installer, in the order of the work. */
export const HELD_STATUSES = ['assigned', 'in_progress', 'installed', 'verified', 'failed', 'rejected'];
export const STATUSES_IN_ORDER = ['registered', 'allocated', ...HELD_STATUSES];

export const WITHDRAWN_VIEW = {
  value: 'withdrawn',
  label: 'Withdrawn',
  filter: { statuses: ['registered'], withdrawn: true },
};
