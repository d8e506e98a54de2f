import { useNavigation } from '@react-navigation/native';
import { REMEDY_LABELS, remedyFor } from '@rules';
import { useClock } from '@/components/hooks/useClock';
import { customerInWords } from '@/components/meters/detailWords';
import { eventReason } from '@/components/meters/eventWords';
import { Checkbox } from '@/components/meters/MeterRow';
import { AppText, Button, Card, Column, Row, StatusPill, Tappable } from '@/components/ui';
import styles from './styles';

function Remedies({ meter, onRemedy }) {
  const { kind: first } = remedyFor({ ...meter.setback, status: meter.status });
  return [...new Set([first, 'assign_again'])].map((kind) => (
    <Button
      key={kind}
      small
      harmless
      kind={kind === first ? 'plain' : 'quiet'}
      label={REMEDY_LABELS[kind]}
      aria-label={`${REMEDY_LABELS[kind]}, ${meter.serial}`}
      onPress={() => onRemedy(kind)}
    />
  ));
}

/** A failure or rejection: why, where and whose. Without `onRemedy` it is only read. */
export default function ReworkRow({ meter, checked, onToggle, onRemedy }) {
  const navigation = useNavigation();
  const clock = useClock();
  const { serial, status, setback, customer, installerName } = meter;
  return (
    <Card testID={`rework-${serial}`} selected={checked} style={styles.card}>
      <Row top>
        <Tappable onPress={() => navigation.navigate('Meter', { serial })} style={styles.story}>
          <Column gap="xs">
            <Row wrap>
              <StatusPill status={status} />
              <AppText kind="strong" numberOfLines={3}>
                {setback && eventReason({ ...setback, note: null })}
              </AppText>
            </Row>
            {!!setback?.note && (
              <AppText kind="small" tone="quiet" numberOfLines={3}>
                “{setback.note}”
              </AppText>
            )}
            <AppText kind="small">{customerInWords(customer)}</AppText>
            {setback?.placeChanged && (
              <AppText kind="small" tone="good">
                The address or pin has been changed since.
              </AppText>
            )}
            <AppText kind="small" tone="quiet">
              {[installerName, setback && clock.when(setback.capturedAt), serial].filter(Boolean).join(' · ')}
            </AppText>
          </Column>
        </Tappable>
        {onRemedy && <Checkbox serial={serial} checked={checked} onToggle={onToggle} />}
      </Row>
      {onRemedy && (
        <Row wrap gap="xs">
          <Remedies meter={meter} onRemedy={onRemedy} />
        </Row>
      )}
    </Card>
  );
}
