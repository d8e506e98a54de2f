import { useNavigation } from '@react-navigation/native';
import * as Haptics from 'expo-haptics';
import { useStore } from 'zustand';
import { findSerialOnFace, inputs, LIMITS, parseInput, Refusal, STATUS_LABELS, THRESHOLDS } from '@rules';
import { useForm } from '@/components/hooks/useForm';
import { useWorkspace } from '@/components/hooks/useWorkspace';
import LocationPrompt from '@/components/jobs/LocationPrompt';
import ReassignedNotice from '@/components/jobs/ReassignedNotice';
import StoredPhotos from '@/components/jobs/StoredPhotos';
import { useCamera } from '@/components/jobs/useCamera';
import { useFix } from '@/components/jobs/useFix';
import { useJob } from '@/components/jobs/useJobs';
import { Page } from '@/components/live/LivePage';
import Screen from '@/components/live/Screen';
import { distanceInWords } from '@/components/meters/distance';
import { AppText, Awaiting, Button, Field, IconButton, Notice, Problem, Section } from '@/components/ui';
import { shrinkPhoto } from '@/services/photos';
import { canReadText, readLines } from '@/services/text-recognition';

const BLANK = { confirmedSerial: '', reading: '', sealNo: '', accountNo: '' };
// Lets the typed fields be checked at once, before the wait for a fresh fix.
const ANY_FIX = { lat: 1, lng: 1, accuracyM: 0 };

function checked(job, values, { lat, lng, accuracyM, mocked }) {
  const known = { meterSerial: job.serial, expectedVersion: job.version, capturedAt: new Date().toISOString() };
  return parseInput(inputs.installation, { ...values, ...known, lat, lng, accuracyM, mocked });
}

function FixStatus({ gps }) {
  const { fix, searching } = gps;
  if (searching) return <Notice icon="locate" text="Getting a GPS fix…" />;
  if (fix && fix.accuracyM <= THRESHOLDS.lowAccuracyM)
    return <Notice tone="good" icon="locate" text={`GPS fix ±${distanceInWords(fix.accuracyM)}`} />;
  const text = fix
    ? `GPS fix ±${distanceInWords(fix.accuracyM)}. It is accepted, but flagged as low accuracy.`
    : 'No GPS fix yet. Move to open sky.';
  return (
    <Notice tone="warning" icon="locate" text={text}>
      <Button
        small
        harmless
        kind="plain"
        label="Try GPS again"
        onPress={async () => (await gps.permit()) && gps.find()}
      />
    </Notice>
  );
}

/** Everything typed and photographed is saved as a draft at once, so the form survives a restart. */
function Form({ job, reassigned }) {
  const { queue } = useWorkspace();
  const navigation = useNavigation();
  const { serial } = job;
  const draft = useStore(queue.store, ({ drafts }) => drafts[serial]);
  const photos = draft?.photos ?? [];
  const form = useForm({ ...BLANK, ...draft?.fields }, (values) => queue.saveDraft(serial, values));
  const gps = useFix(true);
  const camera = useCamera();
  const closed = !reassigned && job.status !== 'in_progress';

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
    checked(job, form.values, ANY_FIX);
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
    await queue.add('install', job, checked(job, form.take(), fix));
    Haptics.notificationAsync().catch(() => {});
    if (navigation.isFocused()) navigation.goBack();
  }

  const lacking = form.problem?.details?.fields;
  const isSupplied = (lacking?.photos && photos.length > 0) || (lacking?.fix && gps.inHand());
  const footer = (
    <>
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
  const notice = reassigned ? (
    <ReassignedNotice text="If it is already fitted, submit anyway: the record is refused, but your supervisor is told." />
  ) : (
    closed &&
    !form.busy && (
      <Notice text={`This job is ${STATUS_LABELS[job.status].toLowerCase()}, so it cannot be submitted now.`} />
    )
  );

  return (
    <Screen title="Installation" subtitle={job.customer.name} toolbar={notice} footer={footer}>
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
        <Field label="Initial reading" icon="speedometer-outline" inputMode="decimal" {...form.field('reading')} />
        <Field label="Seal number" icon="lock-closed-outline" autoCapitalize="characters" {...form.field('sealNo')} />
        <Field
          label="Customer account number"
          icon="receipt-outline"
          autoCapitalize="characters"
          {...form.field('accountNo')}
        />
        <Section title={`Photos · ${photos.length} of ${LIMITS.photos}`}>
          <StoredPhotos paths={photos} onRemove={(path) => queue.removePhoto(serial, path)} />
          {photos.length < LIMITS.photos && (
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
  const { job, reassigned, live } = useJob(route.params.serial);
  return job ? (
    <Form job={job} reassigned={reassigned} />
  ) : (
    <Screen title="Installation">
      <Awaiting live={live} />
    </Screen>
  );
}
