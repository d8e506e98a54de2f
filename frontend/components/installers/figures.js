import { countOf, FITTED_STATUSES } from '@rules';
import { openJobsOf } from './presence';

// A page saved by the first release has only done and planned.
export const todayOf = ({ workload: { doneToday, plannedToday, failedToday = 0, leftToday } }) => [
  { label: 'done', count: doneToday, tone: 'good' },
  { label: 'failed', count: failedToday, tone: 'danger' },
  { label: 'left', count: leftToday ?? plannedToday - doneToday },
];

/** Worded apart from today's figures, and from the status Installed. */
export const holdingsOf = (installer) => [
  { label: 'open', count: openJobsOf(installer) },
  { label: 'installed or verified', count: countOf(installer.counts, FITTED_STATUSES) },
  { label: 'still failed', count: installer.counts.failed },
];

export const figuresInWords = (figures) =>
  figures.map(({ count, label }) => `${count.toLocaleString('en')} ${label}`).join(', ');
