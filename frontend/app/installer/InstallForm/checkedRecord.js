import { inputs, normaliseSerial, refusalOf } from '@rules';

/** The form as a record for `job`, or a refusal. A serial that belongs to another of `jobs` is said to. */
export function checkedRecord(job, jobs, values, { lat, lng, accuracyM, mocked }) {
  const known = { meterSerial: job.serial, expectedVersion: job.version, capturedAt: new Date().toISOString() };
  const { data, error } = inputs.installation.safeParse({ ...values, ...known, lat, lng, accuracyM, mocked });
  if (!error) return data;
  const typed = normaliseSerial(values.confirmedSerial);
  const owner = typed !== job.serial && jobs?.find(({ serial }) => serial === typed)?.customer;
  if (!owner) throw refusalOf(error.issues);
  const message = `This is the meter for ${owner.name}, ${owner.address}. This job needs ${job.serial}.`;
  throw refusalOf([{ path: ['confirmedSerial'], message }, ...error.issues]);
}
