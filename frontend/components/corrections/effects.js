import { mayTake, REWORK_STATUSES } from '@rules';

/** The corrections that are offered for a meter or a selection, and what each does. */
export const EFFECTS = {
  change_meter: { icon: 'repeat', text: 'The job takes a spare meter, or exchanges meters with another open job.' },
  unassign: {
    icon: 'arrow-undo-outline',
    text: 'The meter leaves its installer’s list and goes back to Stock. It keeps its job.',
  },
  release: {
    icon: 'unlink-outline',
    text: 'The meter becomes a spare. Its job waits for another meter, or is cancelled.',
  },
  recall: {
    icon: 'arrow-undo-outline',
    text: 'The meter leaves its company and can be allocated again. Any job stays with the company, and waits for a meter.',
  },
  withdraw: {
    icon: 'ban-outline',
    text: 'For a mistyped, faulty or lost meter. It leaves all counts until utility staff reinstate it. Any job waits for another meter.',
  },
  reinstate: { icon: 'refresh-outline', text: 'The meter comes back as registered, with no company.' },
};

export const mayCorrectAs = (user, meter, kind) =>
  mayTake(user, meter, kind) && (kind !== 'change_meter' || Boolean(meter.customer));

/** The kinds of correction that fit at least one of `meters`. A meter is changed for one job at a time. */
export const correctionsFor = (user, meters) =>
  Object.keys(EFFECTS).filter(
    (kind) => (kind !== 'change_meter' || meters.length === 1) && meters.some((one) => mayCorrectAs(user, one, kind)),
  );

export function exchangeInWords(meter, replacement) {
  const again = REWORK_STATUSES.includes(meter.status) ? `, and is assigned to ${meter.installerName} again` : '';
  const inReturn = replacement.customer ? ` The job for ${replacement.customer.name} takes ${meter.serial}.` : '';
  return `The job for ${meter.customer.name} takes ${replacement.serial}${again}.${inReturn}`;
}
