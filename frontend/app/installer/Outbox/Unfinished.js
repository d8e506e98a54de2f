import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useClock } from '@/components/hooks/useClock';
import { useWorkspace } from '@/components/hooks/useWorkspace';
import { Button, ConfirmSheet, Notice, Row } from '@/components/ui';
import Discard from './Discard';
import WorkCard from './WorkCard';

/** A half-filled install form. If its job has been taken away, the meter may be on the wall all the same. */
export default function Unfinished({ form }) {
  const { queue } = useWorkspace();
  const navigation = useNavigation();
  const clock = useClock();
  const [asking, setAsking] = useState(false);
  const { serial, outcome, filledAt } = form;
  const discard = (
    <Discard
      title="Discard this form?"
      message="It will never be sent. It stays readable for 7 days."
      onConfirm={() => queue.settleForm(form, { isFitted: false })}
    />
  );
  const choices = {
    open: (
      <Row wrap>
        <Button small harmless label="Continue" onPress={() => navigation.navigate('Install', { serial })} />
        {discard}
      </Row>
    ),
    stranded: (
      <Notice tone="warning" title="You no longer have this meter for this job" text="Had you already fitted it?">
        <Button small label="It is already fitted" onPress={() => setAsking(true)} />
        {discard}
      </Notice>
    ),
    discarded: <Notice text="This visit has ended, so its form cannot be submitted.">{discard}</Notice>,
  };
  return (
    <WorkCard
      work={form}
      name="Form"
      icon="create-outline"
      tone={outcome === 'stranded' ? 'warning' : 'info'}
      text={`Not submitted · ${clock.when(filledAt)}`}
    >
      {choices[outcome]}
      {asking && (
        <ConfirmSheet
          title="Tell your supervisor?"
          message={`Your supervisor and the job’s next installer are told that ${serial} may already be on a wall. The form itself is not sent.`}
          action="Tell them"
          onConfirm={() => queue.settleForm(form, { isFitted: true })}
          onClose={() => setAsking(false)}
        />
      )}
    </WorkCard>
  );
}
