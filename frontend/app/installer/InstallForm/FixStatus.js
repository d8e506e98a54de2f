import { THRESHOLDS } from '@rules';
import { distanceInWords } from '@/components/meters/distance';
import { Button, Notice } from '@/components/ui';

export default function FixStatus({ gps }) {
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
