import { handoverWarnings, listInWords, needsAnotherInstaller, plural, STEP_WORDS } from '@rules';
import { useForm } from '@/components/hooks/useForm';
import { useLive } from '@/components/hooks/useLive';
import { useMe, useWorkspace } from '@/components/hooks/useWorkspace';
import HandoverNotice, { holdingsOf } from '@/components/installers/HandoverNotice';
import { useActedOn } from '@/components/meters/useActedOn';
import { AppText, Chips, Field, FormSheet, Notice } from '@/components/ui';
import { resources } from '@/stores/resources';
import { announce } from '@/stores/toasts';
import { EFFECTS, mayCorrectAs } from '../effects';

const JOB_FATES = [
  { value: false, label: 'The job waits' },
  { value: true, label: 'Cancel the job' },
];

/** The open jobs that a correction of `meters` would take, or null until their holders are known. */
function useHoldings(meters) {
  const companies = [...new Set(meters.filter(needsAnotherInstaller).map(({ mapOrgId }) => mapOrgId))];
  const roster = useLive(companies.length ? resources.roster(companies.length > 1 ? undefined : companies[0]) : null);
  return companies.length && !roster.data && !roster.error ? null : holdingsOf(roster.data?.items, meters);
}

/**
 * Asks for the reason for a correction of some live `meters`, and warns of the work that it disturbs.
 * `onSubmit(meters, reason)` gets them as the user saw them. With `needsAll`, it stops if any can no longer take it.
 */
export function ReasonSheet({ kind, meters: liveMeters, needsAll, form, what, onSubmit, onClose, children }) {
  const me = useMe();
  const fitting = liveMeters.filter((meter) => needsAll || mayCorrectAs(me, meter, kind));
  const { meters, meaning, leftOut } = useActedOn(fitting, form.busy);
  const holdings = useHoldings(meters);
  const { action } = STEP_WORDS[kind];
  const serials = meters.map(({ serial }) => serial);
  const customers = meters.flatMap(({ customer }) => customer?.name ?? []);
  const isStopped = !meters.length || (needsAll && Boolean(leftOut));
  return (
    <FormSheet
      title={meters.length > 1 && !needsAll ? `${action}: ${plural(meters.length, 'meter')}` : action}
      subtitle={listInWords(serials, 2)}
      form={form}
      action={action}
      meaning={`${meaning} ${handoverWarnings(holdings ?? [])}`}
      disabled={isStopped || !holdings}
      onSubmit={() => onSubmit(meters, form.values.reason)}
      onClose={onClose}
    >
      {!!leftOut && <Notice tone="warning" text={leftOut} />}
      {!isStopped && (
        <>
          <HandoverNotice holdings={holdings ?? []} what={what} />
          {!needsAll && customers.length > 0 && (
            <AppText kind="strong">{`${plural(customers.length, 'job')}, for ${listInWords(customers, 2)}`}</AppText>
          )}
          {children}
        </>
      )}
      <Field label="Reason" autoCorrect {...form.field('reason')} />
    </FormSheet>
  );
}

export default function CorrectionSheet({ kind, meters, onDone, onClose }) {
  const { commands } = useWorkspace();
  const form = useForm({ reason: '', cancelJob: false });

  async function correct(seen, reason) {
    await commands.correct({ kind, meters: seen, reason, cancelJob: form.values.cancelJob });
    announce(`${STEP_WORDS[kind].title}: ${seen.length > 1 ? plural(seen.length, 'meter') : seen[0].serial}.`);
    onDone?.();
  }

  return (
    <ReasonSheet kind={kind} meters={meters} form={form} onSubmit={correct} onClose={onClose}>
      <AppText>{EFFECTS[kind].text}</AppText>
      {kind === 'release' && <Chips label="The job" options={JOB_FATES} {...form.field('cancelJob')} />}
    </ReasonSheet>
  );
}
