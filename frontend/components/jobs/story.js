import { DETAIL_PARTS } from '@rules';

/** What has happened to a job, on this meter and on others, oldest first. */
export const eventsOf = ({ jobId, history, jobHistory }) =>
  [...jobHistory, ...history].filter((event) => event.jobId === jobId).sort((a, b) => a.id - b.id);

export const assignmentOf = (job) => eventsOf(job).findLast(({ to, correction }) => to === 'assigned' && !correction);

/** The parts of a job's details that hold the `changed` fields. */
export const partsInWords = (changed) =>
  Object.values(DETAIL_PARTS)
    .filter(({ fields }) => fields.some((field) => changed.includes(field)))
    .map(({ label }) => label.toLowerCase())
    .join(', ');
