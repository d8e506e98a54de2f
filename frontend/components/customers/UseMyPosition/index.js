import { useState } from 'react';
import { THRESHOLDS } from '@rules';
import { useTask } from '@/components/hooks/useTask';
import LocationPrompt from '@/components/jobs/LocationPrompt';
import { useFix } from '@/components/jobs/useFix';
import { distanceInWords } from '@/components/meters/distance';
import { AppText, Button, Problem } from '@/components/ui';
import { asFields } from '../usePin';

const pinOf = ({ lat, lng }) => `${lat} ${lng}`;

/** Places the pin where the supervisor stands, which needs no map. */
export default function UseMyPosition({ form, onPlace }) {
  const gps = useFix(false);
  const task = useTask();
  const [used, setUsed] = useState(null);
  const accuracyM = used && pinOf(used) === pinOf(form.values) ? used.accuracyM : 0;

  async function place() {
    if (!(await gps.permit())) return;
    const before = pinOf(form.latest());
    const fix = await gps.find();
    // A pin placed during the wait is the later word.
    if (pinOf(form.latest()) !== before) return;
    if (!fix) throw new Error('There is no GPS fix. Move to open sky and try again.');
    setUsed({ ...asFields(fix), accuracyM: fix.accuracyM });
    onPlace(asFields(fix));
  }

  return (
    <>
      <Button
        small
        harmless
        kind="plain"
        icon="locate"
        label="Use my position"
        busy={task.busy}
        onPress={() => task.run(place)}
      />
      {accuracyM > THRESHOLDS.lowAccuracyM && (
        <AppText kind="small" tone="warning">
          Your position may be {distanceInWords(accuracyM)} off. Check the pin.
        </AppText>
      )}
      <Problem error={task.error} />
      <LocationPrompt gps={gps} why="The pin can be placed where you stand only with location allowed." />
    </>
  );
}
