import { spanInWords, STATUSES, THRESHOLDS } from '@rules';
import { markOfStatus, WAITING } from '@/components/map/geometry';
import Mark, { TroubleSign } from '@/components/map/Mark';
import { AppText, Row } from '@/components/ui';
import styles from './styles';

const MARKS = {
  recent: { label: 'Last position', person: true, tone: 'good' },
  stale: { label: `Over ${spanInWords(THRESHOLDS.staleLocationMs)} old`, person: true, tone: 'neutral', dimmed: true },
  waiting: WAITING,
  ...Object.fromEntries(STATUSES.map((status) => [status, markOfStatus(status)])),
  approximate: { label: 'Approximate', tone: 'neutral', approximate: true },
};

const Entry = ({ label, children }) => (
  <Row gap="xs">
    {children}
    <AppText kind="tag" tone="quiet">
      {label}
    </AppText>
  </Row>
);

/** Explains the marks of `statuses`, and every kind of mark that `pins` make. */
export default function MapLegend({ statuses = [], pins = [] }) {
  const present = new Set(statuses);
  pins.forEach(({ kind, approximate, trouble }) => {
    present.add(kind);
    if (approximate) present.add('approximate');
    if (trouble) present.add('trouble');
  });
  return (
    <Row wrap role="group" aria-label="Legend" style={styles.legend}>
      {Object.entries(MARKS).map(
        ([kind, mark]) =>
          present.has(kind) && (
            <Entry key={kind} label={mark.label}>
              <Mark mark={mark} />
            </Entry>
          ),
      )}
      {present.has('trouble') && (
        <Entry label="Group with rework">
          <TroubleSign />
        </Entry>
      )}
    </Row>
  );
}
