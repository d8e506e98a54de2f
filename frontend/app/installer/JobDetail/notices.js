import { OPEN_STATUSES, REWORK_STATUSES } from '@rules';
import { useClock } from '@/components/hooks/useClock';
import { assignmentOf, eventsOf, partsInWords } from '@/components/jobs/story';
import { eventReason, eventTitle } from '@/components/meters/eventWords';
import { Notice } from '@/components/ui';

const WAITING = {
  failed: 'Reported as failed. It is waiting for your supervisor.',
  rejected: 'This installation was rejected. It is waiting for your supervisor.',
};

const UNSENT = { install: 'The installation', fail: 'The failure report', amend: 'The correction' };

export function Standing({ job: { status, pending } }) {
  // A start or its undoing is sent in a moment, and should not make the page jump.
  const unsent = pending?.find(({ kind }) => UNSENT[kind]);
  if (!unsent) return WAITING[status] && <Notice text={WAITING[status]} />;
  const text = `${UNSENT[unsent.kind]} is saved on this phone. Nobody else can see it until it has been sent.`;
  return <Notice icon="cloud-upload-outline" title="Not sent yet" text={text} />;
}

/** What the office has changed in an open job since it was assigned. */
export function OfficeChanges({ job }) {
  const clock = useClock();
  if (!OPEN_STATUSES.includes(job.status)) return null;
  const assignedAt = assignmentOf(job)?.at;
  const isNews = ({ at }) => at > assignedAt;
  const swap = job.history.filter(isNews).findLast(({ correction }) => correction === 'change_meter');
  const edits = job.edits.filter((edit) => edit.jobId === job.jobId && isNews(edit));
  return (
    <>
      {swap && (
        <Notice
          tone="warning"
          icon="swap-horizontal"
          title={`Meter changed ${clock.when(swap.at)}`}
          text={`Fit ${job.serial} here, not ${swap.otherSerial}.`}
        />
      )}
      {edits.length > 0 && (
        <Notice
          tone="warning"
          icon="create-outline"
          title={`Details changed ${clock.when(edits.at(-1).at)}`}
          text={`Check the ${partsInWords(edits.flatMap(({ changes }) => Object.keys(changes)))}.`}
        />
      )}
    </>
  );
}

export function EarlierTrouble({ job }) {
  const clock = useClock();
  const where = ({ meterSerial }) => (meterSerial === job.serial ? '' : `, with meter ${meterSerial}`);
  return eventsOf(job)
    .filter(({ to }) => REWORK_STATUSES.includes(to))
    .map((event) => (
      <Notice
        key={event.id}
        tone="warning"
        title={`${eventTitle(event)} ${clock.when(event.capturedAt)}${where(event)}`}
        text={eventReason(event)}
      />
    ));
}
