import { useState } from 'react';
import { inputs, mayMove, parseInput } from '@rules';
import { useClock } from '@/components/hooks/useClock';
import { useForm } from '@/components/hooks/useForm';
import { useLive } from '@/components/hooks/useLive';
import { useTask } from '@/components/hooks/useTask';
import { useMe, useWorkspace } from '@/components/hooks/useWorkspace';
import { LivePage } from '@/components/live/LivePage';
import Screen from '@/components/live/Screen';
import CustomerCard from '@/components/meters/CustomerCard';
import { eventReason } from '@/components/meters/eventWords';
import History from '@/components/meters/History';
import MeterCard from '@/components/meters/MeterCard';
import Records from '@/components/meters/Records';
import { Button, Field, FormSheet, Notice, Problem, Row } from '@/components/ui';
import { resources } from '@/stores/resources';
import { announce } from '@/stores/toasts';

function RejectSheet({ meter, onReject, onClose }) {
  const form = useForm({ reason: '' });
  const reject = () =>
    onReject(parseInput(inputs.transition, { ...form.values, to: 'rejected', expectedVersion: meter.version }).reason);
  return (
    <FormSheet
      title="Reject installation"
      subtitle="The installer and their supervisors see the reason."
      form={form}
      action="Reject installation"
      kind="danger"
      onSubmit={reject}
      onClose={onClose}
    >
      <Field label="Reason" multiline autoCorrect autoFocus {...form.field('reason')} />
    </FormSheet>
  );
}

/** Says so when somebody else reviews the record while it is open here. */
function ColleagueNotice({ meter }) {
  const me = useMe();
  const clock = useClock();
  const [openedAt] = useState(meter.version);
  const review = meter.history.findLast(({ from, version }) => from === 'installed' && version > openedAt);
  if (!review || review.byUid === me.uid) return null;
  return (
    <Notice
      tone="warning"
      title={`${review.byName} ${review.to} this record at ${clock.timeOf(review.at)}.`}
      text={eventReason(review)}
    />
  );
}

/** A meter as staff see it, with Verify and Reject. With `reviewing`, a uid, it goes on to their next record. */
export default function MeterReview({ navigation, route: { params } }) {
  const { commands } = useWorkspace();
  const me = useMe();
  const live = useLive(resources.meter(params.serial));
  const meter = live.data;
  const task = useTask();
  const [rejecting, setRejecting] = useState(false);
  const pending = meter && mayMove(me, meter, 'verified');

  async function review(to, reason) {
    await commands.review(meter, to, reason);
    const { reviewing } = params;
    const serial = reviewing && (await commands.nextPendingSerial(reviewing).catch(() => null));
    announce(`${meter.serial} is ${to}.${serial ? ' Here is their next record.' : ''}`);
    if (serial) navigation.replace('Meter', { serial, reviewing });
    else if (reviewing) navigation.goBack();
  }

  const buttons = (
    <Row wrap>
      <Button grow kind="danger" label="Reject" onPress={() => setRejecting(true)} />
      <Button
        grow
        icon="shield-checkmark"
        label="Verify"
        busy={task.busy}
        onPress={() => task.run(() => review('verified'))}
      />
    </Row>
  );
  const notices = meter && (
    <>
      <ColleagueNotice meter={meter} />
      <Problem error={task.error} />
    </>
  );

  return (
    <Screen title={params.serial} subtitle={pending ? 'Verify' : 'Meter'} toolbar={notices} footer={pending && buttons}>
      <LivePage live={live}>
        {(shown) => (
          <>
            <MeterCard meter={shown} />
            <Records meter={shown} />
            <CustomerCard meter={shown} />
            <History events={shown.history} />
          </>
        )}
      </LivePage>
      {rejecting && pending && (
        <RejectSheet
          meter={meter}
          onReject={(reason) => review('rejected', reason)}
          onClose={() => setRejecting(false)}
        />
      )}
    </Screen>
  );
}
