import { useState } from 'react';
import { plural, THRESHOLDS } from '@rules';
import { useClock } from '@/components/hooks/useClock';
import SendAgain from '@/components/jobs/SendAgain';
import { canResend } from '@/stores/queue/carry-on';
import WorkCard from './WorkCard';

const OUTCOMES = { sent: 'Sent', dropped: 'Not saved', discarded: 'Discarded', stranded: 'Reported as already fitted' };

export default function Kept({ record, job }) {
  const clock = useClock();
  const { outcome, lacksOriginals, at, photos } = record;
  const [open, setOpen] = useState(outcome !== 'sent');
  const what = photos.length ? `${plural(photos.length, 'photo')} ` : '';
  const fate = lacksOriginals ? 'Sent with previews only' : OUTCOMES[outcome];
  return (
    <WorkCard
      work={record}
      icon="images-outline"
      tone={outcome === 'sent' ? 'good' : 'warning'}
      text={`${fate} · ${what}kept until ${clock.dayOf(at + THRESHOLDS.keptPhotosMs)}`}
      onOpen={open ? undefined : () => setOpen(true)}
    >
      {canResend(record, job) && <SendAgain record={record} job={job} />}
    </WorkCard>
  );
}
