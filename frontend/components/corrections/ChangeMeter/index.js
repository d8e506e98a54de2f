import { useState } from 'react';
import { mayTake, objectionToReplacement, STEP_WORDS } from '@rules';
import { useFrozen } from '@/components/hooks/useFinger';
import { useForm } from '@/components/hooks/useForm';
import { useLive } from '@/components/hooks/useLive';
import { useMe, useWorkspace } from '@/components/hooks/useWorkspace';
import { AppText, Chips, Notice } from '@/components/ui';
import { resources } from '@/stores/resources';
import { announce, announceFailure } from '@/stores/toasts';
import { ReasonSheet } from '../CorrectionSheet';
import { exchangeInWords } from '../effects';
import MeterPicker from '../MeterPicker';

const KIND = 'change_meter';
const OLD_METER_FATES = [
  { value: false, label: 'Keep it as a spare' },
  { value: true, label: 'Withdraw it' },
];

function Confirmation({ meter: liveMeter, picked, fault, hasUnsaved, onDone, onClose }) {
  const { commands } = useWorkspace();
  const me = useMe();
  const form = useForm({ reason: fault?.label ?? '', withdraws: Boolean(fault?.isBroken) });
  const latest = useLive(resources.chosenMeters([picked.serial])).data?.items[0] ?? picked;
  const [meter, replacement] = useFrozen([liveMeter, latest], form.busy);
  const possible =
    [meter, replacement].every((one) => mayTake(me, one, KIND)) && !objectionToReplacement(meter, replacement);

  async function change(seen, reason) {
    const { serial, version: replacementVersion, jobId: replacementJobId, customer } = replacement;
    await commands.correct({
      kind: KIND,
      meters: [meter],
      replacement: serial,
      replacementVersion,
      replacementJobId,
      reason,
    });
    const outcome = [`The job for ${meter.customer.name} now has meter ${serial}.`];
    if (form.values.withdraws && !customer) {
      const spare = { serial: meter.serial, version: meter.version + 1 };
      await commands
        .correct({ kind: 'withdraw', meters: [spare], reason })
        .then(() => outcome.push(`${meter.serial} is withdrawn.`), announceFailure);
    }
    announce(outcome.join(' '));
    onDone?.(serial);
  }

  return (
    <ReasonSheet
      needsAll
      kind={KIND}
      what="meter"
      meters={possible ? [meter, replacement] : []}
      form={form}
      onSubmit={change}
      onClose={onClose}
    >
      {hasUnsaved && <Notice tone="warning" text="The details that you typed will be lost. Close this to save them." />}
      {fault?.isBroken && replacement.customer && (
        <Notice
          tone="danger"
          text={`${meter.serial} was reported faulty, and would go to ${replacement.customer.name}. With a spare meter, it can be withdrawn.`}
        />
      )}
      {possible && <AppText>{exchangeInWords(meter, replacement)}</AppText>}
      {possible && !replacement.customer && (
        <>
          <AppText>And {meter.serial}:</AppText>
          <Chips label="The old meter" options={OLD_METER_FATES} {...form.field('withdraws')} />
        </>
      )}
    </ReasonSheet>
  );
}

/** Gives a meter's job another meter. `fault` is from `meterFaultOf`, and `onDone` gets the new serial. */
export default function ChangeMeter({ meter, onClose, ...confirmation }) {
  const [picked, setPicked] = useState(null);
  if (picked) return <Confirmation meter={meter} picked={picked} onClose={onClose} {...confirmation} />;
  return (
    <MeterPicker
      title={STEP_WORDS[KIND].action}
      inPlaceOf={meter}
      action="Go on with"
      onPick={setPicked}
      onClose={onClose}
    />
  );
}
