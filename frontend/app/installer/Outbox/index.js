import { useState } from 'react';
import { useStore } from 'zustand';
import { plural, THRESHOLDS } from '@rules';
import { useClock } from '@/components/hooks/useClock';
import { useWorkspace } from '@/components/hooks/useWorkspace';
import StoredPhotos from '@/components/jobs/StoredPhotos';
import { Page } from '@/components/live/LivePage';
import Screen from '@/components/live/Screen';
import { Blank, Button, Card, ConfirmSheet, LinkRow, Notice, Section } from '@/components/ui';

const KINDS = {
  start: 'Start',
  install: 'Installation',
  fail: 'Failure report',
  undo_start: 'Undo start',
  amend: 'Correction',
};
const OUTCOMES = { sent: 'Sent', dropped: 'Not saved', discarded: 'Discarded' };

function Pending({ action, onDiscard }) {
  const { queue } = useWorkspace();
  const clock = useClock();
  const { id, kind, serial, payload, photos, attempts, failed, lastError } = action;
  const tried = attempts ? ` · tried ${attempts} of ${THRESHOLDS.sendAttempts} times` : '';
  return (
    <Card>
      <LinkRow
        icon="cloud-upload-outline"
        tone={failed ? 'danger' : 'info'}
        title={`${KINDS[kind]} · ${serial}`}
        text={clock.when(payload.capturedAt) + (failed ? '' : tried)}
      />
      {photos.length > 0 && <StoredPhotos paths={photos} />}
      {failed && (
        <Notice tone="danger" title="Failed to send" text={lastError}>
          <Button small label="Retry" onPress={() => queue.retry(id)} />
          <Button small kind="plain" label="Discard" onPress={onDiscard} />
        </Notice>
      )}
    </Card>
  );
}

function Kept({ record: { serial, outcome, at, photos } }) {
  const clock = useClock();
  const [open, setOpen] = useState(outcome !== 'sent');
  const text = `${OUTCOMES[outcome]} · ${plural(photos.length, 'photo')} kept until ${clock.dayOf(at + THRESHOLDS.keptPhotosMs)}`;
  return (
    <Card>
      <LinkRow
        icon="images-outline"
        tone={outcome === 'sent' ? 'good' : 'warning'}
        title={serial}
        text={text}
        onPress={open ? undefined : () => setOpen(true)}
      />
      {open && <StoredPhotos paths={photos} />}
    </Card>
  );
}

export default function Outbox() {
  const { queue } = useWorkspace();
  const { actions, finished } = useStore(queue.store);
  const [discarding, setDiscarding] = useState(null);
  const kept = finished.filter(({ photos }) => photos.length).reverse();
  return (
    <Screen title="Outbox" subtitle="Saved on this phone">
      <Page>
        <Section title={`${actions.length} pending`}>
          {!actions.length && <Blank icon="cloud-done-outline" title="Nothing is waiting to be sent" />}
          {actions.map((action) => (
            <Pending key={action.id} action={action} onDiscard={() => setDiscarding(action)} />
          ))}
        </Section>
        {kept.length > 0 && (
          <Section title="Photos kept for 7 days">
            {kept.map((record) => (
              <Kept key={record.id} record={record} />
            ))}
          </Section>
        )}
      </Page>
      {discarding && (
        <ConfirmSheet
          title="Discard this work?"
          message={`It will never be sent, nor will any later work on ${discarding.serial}. Photos are kept for 7 days.`}
          action="Discard"
          kind="danger"
          onConfirm={() => queue.discard(discarding)}
          onClose={() => setDiscarding(null)}
        />
      )}
    </Screen>
  );
}
