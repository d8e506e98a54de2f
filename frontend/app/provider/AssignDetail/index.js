import { hasCustomerDetails, inputs, mayEditCustomer, mayMove, parseInput, Refusal, REWORK_STATUSES } from '@rules';
import { useForm } from '@/components/hooks/useForm';
import { useLeaveGuard } from '@/components/hooks/useLeaveGuard';
import { useLive } from '@/components/hooks/useLive';
import { useMe, useWorkspace } from '@/components/hooks/useWorkspace';
import { LivePage } from '@/components/live/LivePage';
import Screen from '@/components/live/Screen';
import ColleagueNotice from '@/components/meters/ColleagueNotice';
import CustomerCard from '@/components/meters/CustomerCard';
import { eventReason, eventTitle } from '@/components/meters/eventWords';
import History from '@/components/meters/History';
import MeterCard from '@/components/meters/MeterCard';
import Records from '@/components/meters/Records';
import { AppText, Awaiting, Button, ConfirmSheet, Notice, Problem } from '@/components/ui';
import { resources } from '@/stores/resources';
import CustomerForm, { customerFields } from './CustomerForm';
import Handover from './Handover';
import { usePin } from './usePin';

function Detail({ live, meter }) {
  const { commands } = useWorkspace();
  const me = useMe();
  const form = useForm(customerFields(meter));
  const pin = usePin(form, customerFields(meter));
  const leaving = useLeaveGuard(form.isEdited);
  const editable = mayEditCustomer(me, meter);

  async function save() {
    await commands.saveCustomer(meter.serial, parseInput(inputs.customer, await pin.valuesToSave()));
  }

  const saving = (
    <>
      <Problem error={form.error} />
      {!hasCustomerDetails(meter) && !form.error && (
        <AppText kind="small" tone="warning">
          {new Refusal('customer_required').message}
        </AppText>
      )}
      <Button label="Save details" busy={form.busy} onPress={() => form.submit(save)} />
    </>
  );
  const needsSaving = editable && (form.isEdited || !hasCustomerDetails(meter));
  const locked = !editable && form.isEdited && (
    <Notice tone="warning" text="The meter has just been installed, so your changes can no longer be saved." />
  );

  return (
    <Screen
      title={meter.serial}
      subtitle="Meter"
      toolbar={locked || <ColleagueNotice meter={meter} />}
      footer={needsSaving ? saving : mayMove(me, meter, 'assigned') && <Handover meter={meter} />}
    >
      <LivePage live={live}>
        {(shown) => (
          <>
            <MeterCard meter={shown} />
            {REWORK_STATUSES.includes(shown.status) && (
              <Notice
                tone="warning"
                title={eventTitle(shown.history.at(-1))}
                text={eventReason(shown.history.at(-1))}
              />
            )}
            {editable || form.isEdited ? <CustomerForm form={form} pin={pin} /> : <CustomerCard meter={shown} />}
            <Records meter={shown} />
            <History meter={shown} />
          </>
        )}
      </LivePage>
      {leaving && <ConfirmSheet {...leaving} />}
    </Screen>
  );
}

export default function AssignDetail({ route: { params } }) {
  const live = useLive(resources.meter(params.serial));
  if (live.data) return <Detail live={live} meter={live.data} />;
  return (
    <Screen title={params.serial} subtitle="Meter">
      <Awaiting live={live} />
    </Screen>
  );
}
