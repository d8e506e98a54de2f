import { OPEN_STATUSES } from '@rules';

/** An installer's lists that no single status gives. */
export const SPECIAL_LISTS = {
  overdue: { title: 'Overdue', filter: (today) => ({ statuses: OPEN_STATUSES, plannedBefore: today }) },
  undelivered: { title: 'Not on the phone yet', filter: () => ({ statuses: OPEN_STATUSES, undelivered: true }) },
};
