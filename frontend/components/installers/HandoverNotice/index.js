import { handoverWarnings, listInWords, needsAnotherInstaller, plural } from '@rules';
import { Notice } from '@/components/ui';

const SHOWN_HOLDERS = 3;

/** The open jobs among `meters`, as `[holder, meters]` pairs. */
export const holdingsOf = (installers = [], meters) =>
  installers
    .map((holder) => [
      holder,
      meters.filter((meter) => meter.installerId === holder.uid && needsAnotherInstaller(meter)),
    ])
    .filter(([, held]) => held.length);

/** Says whose open jobs a change takes, and warns of work that is started or may be unsent. */
export default function HandoverNotice({ holdings, what = 'open job' }) {
  if (!holdings.length) return null;
  const warnings = handoverWarnings(holdings);
  const takings = holdings.map(([{ displayName }, held]) => `${plural(held.length, what)} from ${displayName}`);
  return (
    <Notice
      tone={warnings.length ? 'warning' : 'info'}
      title={`This takes ${listInWords(takings, SHOWN_HOLDERS)}.`}
      text={warnings.length > 0 && `${warnings.join(' ')} Check with them first: a record sent after this is refused.`}
    />
  );
}
