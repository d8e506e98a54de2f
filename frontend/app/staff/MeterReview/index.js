import { useState } from 'react';
import { inputs, mayMove, parseInput, photosOnPhoneInWords } from '@rules';
import { useCorrections } from '@/components/corrections/useCorrections';
import { useForm } from '@/components/hooks/useForm';
import { useLive } from '@/components/hooks/useLive';
import { useTask } from '@/components/hooks/useTask';
import { useMe, useWorkspace } from '@/components/hooks/useWorkspace';
import { LivePage } from '@/components/live/LivePage';
import Screen from '@/components/live/Screen';
import ColleagueNotice from '@/components/meters/ColleagueNotice';
import CustomerCard from '@/components/meters/CustomerCard';
import Flags from '@/components/meters/Flags';
import History from '@/components/meters/History';
import MeterCard from '@/components/meters/MeterCard';
import OnAWall from '@/components/meters/OnAWall';
import Records from '@/components/meters/Records';
import { Button, ConfirmSheet, Field, FormSheet, Problem, Row } from '@/components/ui';
import { resources } from '@/stores/resources';
import { announce } from '@/stores/toasts';

function RejectSheet({ meter, form, onReject, onClose }) {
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

/** What a reviewer should know before verifying a record. */
const doubtsAbout = ({ flags = [], awaitedPhotos = [] }) =>
  [
    flags.length && 'This record is flagged.',
    awaitedPhotos.length &&
      `${photosOnPhoneInWords(awaitedPhotos.length)}: the record will say that it was verified from previews.`,
  ].filter(Boolean);

/** A meter as staff see it, with Verify and Reject. With `reviewing`, a uid, it goes on to their next record. */
export default function MeterReview({ navigation, route: { params } }) {
  const { commands } = useWorkspace();
  const me = useMe();
  const live = useLive(resources.meter(params.serial));
  const meter = live.data;
  const task = useTask();
  const corrections = useCorrections(meter);
  // A question belongs to the record that it was asked about.
  const [asking, setAsking] = useState(null);
  const ask = (question) => setAsking({ question, version: meter.version });
  const question = asking?.version === meter?.version && asking?.question;
  // The typed reason outlives its sheet, which closes when the installer corrects the record.
  const rejection = useForm({ reason: '' });
  const record = meter?.installations.at(-1) ?? {};
  const doubts = doubtsAbout(record);
  const pending = meter && mayMove(me, meter, 'verified');

  const { reviewing } = params;

  async function goOn() {
    const serial = await commands.nextPendingSerial(reviewing, meter.mapOrgId);
    if (!navigation.isFocused()) return;
    if (serial) navigation.replace('Meter', { serial, reviewing });
    else navigation.goBack();
  }

  async function review(to, reason) {
    await commands.review(meter, to, reason);
    announce(`${meter.serial} is ${to}.`);
    // The verdict stands even if the next record cannot be fetched, and “Next record” then tries again.
    if (reviewing) await goOn().catch(() => {});
  }

  function closeRejection() {
    rejection.forget();
    setAsking(null);
  }

  const next = reviewing && meter && <Button label="Next record" busy={task.busy} onPress={() => task.run(goOn)} />;
  const buttons = (
    <Row wrap>
      <Button grow kind="danger" label="Reject" disabled={task.busy} onPress={() => ask('reject')} />
      <Button
        grow
        icon="shield-checkmark"
        label="Verify"
        busy={task.busy}
        meaning={meter?.version}
        onPress={() => (doubts.length ? ask('verify') : task.run(() => review('verified')))}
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
    <Screen
      title={params.serial}
      subtitle={pending ? 'Verify' : 'Meter'}
      toolbar={notices}
      footer={pending ? buttons : next}
    >
      <LivePage live={live}>
        {(shown) => (
          <>
            <OnAWall meter={shown} />
            <MeterCard meter={shown}>{corrections.button}</MeterCard>
            <Records meter={shown} />
            <CustomerCard meter={shown} />
            <History meter={shown} />
          </>
        )}
      </LivePage>
      {corrections.sheet}
      {question === 'verify' && (
        <ConfirmSheet
          title={`Verify ${meter.serial}?`}
          message={[...doubts, 'Verifying is final.'].join(' ')}
          action={doubts.length ? 'Verify anyway' : 'Verify'}
          onConfirm={() => review('verified')}
          onClose={() => setAsking(null)}
        >
          <Flags flags={record.flags} />
        </ConfirmSheet>
      )}
      {question === 'reject' && (
        <RejectSheet
          meter={meter}
          form={rejection}
          onReject={(reason) => review('rejected', reason)}
          onClose={closeRejection}
        />
      )}
    </Screen>
  );
}
