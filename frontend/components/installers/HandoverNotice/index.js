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

/** Who has the meters of these open jobs now. One that was handed over before may not be with its holder. */
export function vansInWords(meters) {
  const vans = new Map();
  for (const { carrierName, installerName } of meters) {
    const name = carrierName ?? installerName;
    vans.set(name, (vans.get(name) ?? 0) + 1);
  }
  const loads = [...vans].map(([name, count]) => `${plural(count, 'meter')} from ${name}’s van`);
  return loads.length ? `To collect: ${listInWords(loads, SHOWN_HOLDERS)}.` : '';
}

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
