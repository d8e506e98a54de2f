import { useStore } from 'zustand';
import { SECOND } from '@rules';
import { useSettled } from '@/components/hooks/useSettled';
import { useWorkspace } from '@/components/hooks/useWorkspace';
import PhotoProgress from '@/components/jobs/PhotoProgress';
import SendAgain from '@/components/jobs/SendAgain';
import { Card } from '@/components/ui';
import { canResend } from '@/stores/queue/carry-on';

/** What the phone still holds for a job: originals on their way, or a record that was dropped before it came back. */
export default function KeptWork({ job }) {
  const finished = useStore(useWorkspace().queue.store, (ledger) => ledger.finished);
  const own = finished.filter(({ serial }) => serial === job.serial);
  const uploading = own.filter(({ upload }) => upload);
  const lingers = useSettled(uploading.length > 0, SECOND);
  const dropped = own.findLast((record) => canResend(record, job));
  return (
    <>
      {dropped && <SendAgain record={dropped} job={job} />}
      {lingers && uploading.length > 0 && (
        <Card>
          <PhotoProgress records={uploading} />
        </Card>
      )}
    </>
  );
}
