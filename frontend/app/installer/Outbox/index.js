import { useState } from 'react';
import { useStore } from 'zustand';
import { useWorkspace } from '@/components/hooks/useWorkspace';
import AmendSheet from '@/components/jobs/AmendSheet';
import { useJobs, useUnfinishedForms } from '@/components/jobs/useJobs';
import { Page } from '@/components/live/LivePage';
import Screen from '@/components/live/Screen';
import { AppText, Blank, Section } from '@/components/ui';
import { asCorrected } from '@/stores/queue/ledger';
import { awaitsAnswer, isPartlyUnsent, isUnreadDrop } from '@/stores/queue/records';
import Kept from './Kept';
import { PendingAction, PendingPhotos } from './Pending';
import Unfinished from './Unfinished';
import WorkCard from './WorkCard';

const NOTHING_WAITS = 'Nothing is waiting to be sent';

const isWorthReading = ({ kind, outcome, photos }) =>
  photos.length > 0 || (outcome !== 'sent' && ['install', 'fail', 'amend'].includes(kind));

/** Enough of a job to correct its queued record by. The job itself may no longer be on the phone. */
const jobBehind = ({ serial, jobId, customer }, pending) => ({
  serial,
  jobId,
  customer,
  pending,
  version: pending[0].expectedVersion,
  installations: [],
});

function KeptSection({ title, records, jobOf }) {
  if (!records.length) return null;
  return (
    <Section title={title}>
      {records.map((record) => (
        <Kept key={record.id} record={record} job={jobOf(record)} />
      ))}
    </Section>
  );
}

export default function Outbox() {
  const { actions, finished } = useStore(useWorkspace().queue.store);
  const { jobs } = useJobs();
  const forms = useUnfinishedForms();
  const [correcting, setCorrecting] = useState(null);
  const jobOf = ({ serial }) => jobs?.find((job) => job.serial === serial);
  const chainOf = ({ serial }) => actions.filter((action) => action.serial === serial);
  const following = finished.filter(isPartlyUnsent);
  const readable = finished.filter((done) => isWorthReading(done) && !isPartlyUnsent(done) && !awaitsAnswer(done));
  const kept = readable.filter((done) => !isUnreadDrop(done)).reverse();
  const pending = actions.length + following.length;

  return (
    <Screen title="Outbox" subtitle="Saved on this phone">
      <Page>
        <KeptSection title="Arrived too late" records={readable.filter(isUnreadDrop)} jobOf={jobOf} />
        {forms.length > 0 && (
          <Section title="Unfinished forms">
            {forms.map((form) => (
              <Unfinished key={form.id} form={form} />
            ))}
          </Section>
        )}
        <Section title={`${pending} pending`}>
          {!pending &&
            (forms.length + readable.length ? (
              <AppText tone="quiet">{NOTHING_WAITS}</AppText>
            ) : (
              <Blank icon="cloud-done-outline" title={NOTHING_WAITS} />
            ))}
          {actions.map((action) =>
            action.kind === 'install' ? (
              <PendingAction
                key={action.id}
                action={{ ...action, payload: asCorrected(action, chainOf(action)) }}
                onCorrect={() => setCorrecting(jobBehind(action, chainOf(action)))}
              />
            ) : (
              <PendingAction key={action.id} action={action} />
            ),
          )}
          {following.map((record) =>
            record.upload ? (
              <PendingPhotos key={record.id} record={record} />
            ) : (
              <WorkCard
                key={record.id}
                work={record}
                name="Already fitted"
                icon="cloud-upload-outline"
                tone="info"
                text="Your supervisor is told when there is signal."
              />
            ),
          )}
        </Section>
        <KeptSection title="Kept for 7 days" records={kept} jobOf={jobOf} />
      </Page>
      {correcting && (
        <AmendSheet
          job={jobOf(correcting) ?? correcting}
          tooLate={!chainOf(correcting).length && jobOf(correcting)?.status !== 'installed'}
          onClose={() => setCorrecting(null)}
        />
      )}
    </Screen>
  );
}
