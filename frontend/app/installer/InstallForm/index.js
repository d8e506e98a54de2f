import { useNavigation } from '@react-navigation/native';
import * as Haptics from 'expo-haptics';
import { findSerialOnFace, LIMITS, Refusal, STATUS_LABELS } from '@rules';
import { useForm } from '@/components/hooks/useForm';
import { useWorkspace } from '@/components/hooks/useWorkspace';
import LocationPrompt from '@/components/jobs/LocationPrompt';
import LossNotice from '@/components/jobs/LossNotice';
import RecordFields from '@/components/jobs/RecordFields';
import StoredPhotos from '@/components/jobs/StoredPhotos';
import { useCamera } from '@/components/jobs/useCamera';
import { useFix } from '@/components/jobs/useFix';
import { useJob, useJobs } from '@/components/jobs/useJobs';
import { Page } from '@/components/live/LivePage';
import Screen from '@/components/live/Screen';
import { AppText, Awaiting, Button, Field, IconButton, Notice, Problem, Section } from '@/components/ui';
import { shrinkPhoto } from '@/services/photos';
import { canReadText, readLines } from '@/services/text-recognition';
import { checkedRecord } from './checkedRecord';
import FixStatus from './FixStatus';
import NewDetails from './NewDetails';
import { useDoubts } from './useDoubts';
import { useDraft } from './useDraft';

const BLANK = { confirmedSerial: '', reading: '', sealNo: '', accountNo: '' };
// Lets the typed fields be checked at once, before the wait for a fresh fix.
const ANY_FIX = { lat: 1, lng: 1, accuracyM: 0 };

/** Everything typed and photographed is saved as a draft at once, so the form survives a restart. */
function Form({ job, loss }) {
  const { queue } = useWorkspace();
  const navigation = useNavigation();
  const { serial } = job;
  const { jobs } = useJobs();
  const { fields, photos, seen } = useDraft(job);
  const closed = !loss && job.status !== 'in_progress';
  const form = useForm({ ...BLANK, ...fields }, (values) => closed || queue.saveDraft(serial, values));
  const gps = useFix(true);
  const camera = useCamera();
  const doubts = useDoubts(seen.details, form.values.accountNo, gps.fix);

  async function readSerial(uri) {
    const found = findSerialOnFace(await readLines(uri), serial);
    if (!found) throw new Error('No serial could be read. Move closer, or type it.');
    form.set({ confirmedSerial: found });
  }
  const scan = () =>
    camera.open({ title: 'Read the serial', subtitle: 'Fill the frame with the meter’s face.', onPicture: readSerial });
  const addPhoto = () =>
    camera.open({
      title: 'Photo of the installation',
      subtitle: 'Show the serial, the reading and the seal.',
      onPicture: async (uri) => queue.addPhoto(serial, await shrinkPhoto(uri)),
    });

  async function record() {
    checkedRecord(job, jobs, form.values, ANY_FIX);
    if (!photos.length) throw Refusal.ofField('photos', 'Take at least one photo.');
    if (!(await gps.permit())) throw Refusal.ofField('fix', 'Allow location to record the installation.');
    const fix = gps.inHand() ?? (await gps.find());
    if (!navigation.isFocused())
      throw new Error(`${serial} was not submitted, because you left its form. What you entered is kept.`);
    if (!fix)
      throw Refusal.ofField(
        'fix',
        'There is no GPS fix. Move to open sky and submit again. Nothing you entered is lost.',
      );
    const values = checkedRecord(job, jobs, form.take(), fix);
    doubts.ensureShown(values);
    await queue.add('install', { ...job, revision: seen.revision }, values);
    Haptics.notificationAsync().catch(() => {});
    if (navigation.isFocused()) navigation.goBack();
  }

  const lacking = form.problem?.details?.fields;
  const isSupplied = (lacking?.photos && photos.length > 0) || (lacking?.fix && gps.inHand());
  const footer = (
    <>
      {doubts.texts.length > 0 && <Notice tone="warning" text={doubts.texts.join(' ')} />}
      <Problem error={!isSupplied && form.problem} />
      {form.error && !form.problem && Object.keys(BLANK).some(form.errorOf) && (
        <AppText kind="small" tone="danger">
          Check the marked fields.
        </AppText>
      )}
      <Button
        icon="checkmark-circle"
        label="Submit installation"
        disabled={closed}
        busy={form.busy}
        onPress={() => form.submit(record)}
      />
    </>
  );
  const notice = loss ? (
    <LossNotice
      loss={loss}
      text="If it is already fitted, submit anyway: the record is refused, but your supervisor is told."
    />
  ) : closed ? (
    !form.busy && (
      <Notice text={`This job is ${STATUS_LABELS[job.status].toLowerCase()}, so it cannot be submitted now.`} />
    )
  ) : (
    <NewDetails job={job} seen={seen} />
  );

  return (
    <Screen title="Installation" subtitle={seen.details.name} toolbar={notice} footer={footer}>
      <Page>
        <Field
          label="Serial on the meter"
          icon="barcode-outline"
          autoCapitalize="characters"
          trailing={
            canReadText() && (
              <IconButton label="Read the serial with the camera" icon="scan" tone="good" onPress={scan} />
            )
          }
          {...form.field('confirmedSerial')}
        />
        <RecordFields form={form} />
        <Section title={`Photos · ${photos.length} of ${LIMITS.photos}`}>
          <StoredPhotos paths={photos} onRemove={(path) => queue.removePhoto(serial, path)} />
          {!closed && photos.length < LIMITS.photos && (
            <Button harmless kind="plain" icon="camera-outline" label="Add photo" onPress={addPhoto} />
          )}
        </Section>
        <FixStatus gps={gps} />
      </Page>
      {camera.view}
      <LocationPrompt gps={gps} />
    </Screen>
  );
}

export default function InstallForm({ route }) {
  const { job, loss, live } = useJob(route.params.serial);
  return job ? (
    <Form job={job} loss={loss} />
  ) : (
    <Screen title="Installation">
      <Awaiting live={live} />
    </Screen>
  );
}
