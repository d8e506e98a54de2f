import { useState } from 'react';
import { hasCustomerDetails, mayEditCustomer, mayMove, Refusal, REWORK_STATUSES, STEP_WORDS } from '@rules';
import { useCorrections } from '@/components/corrections/useCorrections';
import CustomerForm from '@/components/customers/CustomerForm';
import SaveDetails from '@/components/customers/SaveDetails';
import Unsavable from '@/components/customers/Unsavable';
import { useDetails } from '@/components/customers/useDetails';
import { useLive } from '@/components/hooks/useLive';
import { useMe, useWorkspace } from '@/components/hooks/useWorkspace';
import { LivePage } from '@/components/live/LivePage';
import Screen from '@/components/live/Screen';
import ColleagueNotice from '@/components/meters/ColleagueNotice';
import CustomerCard from '@/components/meters/CustomerCard';
import { eventReason, eventTitle } from '@/components/meters/eventWords';
import History from '@/components/meters/History';
import MeterCard from '@/components/meters/MeterCard';
import OnAWall from '@/components/meters/OnAWall';
import Records from '@/components/meters/Records';
import { Awaiting, Blank, Button, ConfirmSheet, Notice } from '@/components/ui';
import { resources } from '@/stores/resources';
import Handover from './Handover';

/** Why what was typed can no longer be saved here, or null. It belongs to the job that the meter had at the time. */
function useObstacle(meter, { isEdited }, editable) {
  const [typedFor, setTypedFor] = useState(meter.jobId);
  if (typedFor !== meter.jobId && !(isEdited && typedFor)) setTypedFor(meter.jobId);
  if (!isEdited) return null;
  if (!editable) return `The meter has just been ${meter.withdrawn ? 'withdrawn' : 'installed'}`;
  return typedFor === meter.jobId ? null : 'The job has just left this meter';
}

function Detail({ live, meter }) {
  const { commands } = useWorkspace();
  const me = useMe();
  const details = useDetails(meter, meter.jobId, (values) => commands.saveCustomer(meter.serial, values));
  const { form } = details;
  const corrections = useCorrections(meter, form.isEdited);
  const editable = mayEditCustomer(me, meter);
  const obstacle = useObstacle(meter, form, editable);

  function footer() {
    if (obstacle) return <Unsavable obstacle={obstacle} form={form} />;
    if (editable && (form.isEdited || !hasCustomerDetails(meter))) {
      const hint = !hasCustomerDetails(meter) && new Refusal('customer_required').message;
      return <SaveDetails details={details} hint={hint} />;
    }
    if (!mayMove(me, meter, 'assigned')) return null;
    return (
      <>
        {corrections.fault && (
          <Button
            icon="repeat"
            label={STEP_WORDS.change_meter.action}
            onPress={() => corrections.begin('change_meter')}
          />
        )}
        <Handover meter={meter} isSecondChoice={Boolean(corrections.fault)} />
      </>
    );
  }

  return (
    <Screen title={meter.serial} subtitle="Meter" toolbar={<ColleagueNotice meter={meter} />} footer={footer()}>
      <LivePage live={live}>
        {(shown) => (
          <>
            <OnAWall meter={shown} />
            {REWORK_STATUSES.includes(shown.status) && (
              <Notice
                tone="warning"
                title={eventTitle(shown.history.at(-1))}
                text={eventReason(shown.history.at(-1))}
              />
            )}
            <MeterCard meter={shown}>{corrections.button}</MeterCard>
            {editable || form.isEdited ? <CustomerForm {...details} /> : <CustomerCard meter={shown} />}
            <Records meter={shown} />
            <History meter={shown} />
          </>
        )}
      </LivePage>
      {corrections.sheet}
      {details.leaving && <ConfirmSheet {...details.leaving} />}
    </Screen>
  );
}

export default function AssignDetail({ navigation, route: { params } }) {
  const live = useLive(resources.meter(params.serial));
  if (live.data) return <Detail live={live} meter={live.data} />;
  const id = live.error?.details?.jobId;
  return (
    <Screen title={params.serial} subtitle="Meter">
      {id ? (
        <Blank icon="arrow-undo-outline" title="This meter has left your company" text="Its last job stays with you.">
          <Button harmless kind="plain" label="Open the job" onPress={() => navigation.replace('Job', { id })} />
        </Blank>
      ) : (
        <Awaiting live={live} />
      )}
    </Screen>
  );
}
