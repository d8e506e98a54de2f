import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { durationInWords, FAILURE_REASONS, isOverdue, MINUTE, STATUS_LABELS, wasSentLate } from '@rules';
import { useClock } from '@/components/hooks/useClock';
import Highlight from '@/components/live/Highlight';
import { AppText, Row, Tappable } from '@/components/ui';
import { statusLooks, tones } from '@/styles/tokens';
import styles from './styles';

function timesInWords({ startedAt, finishedAt, minutes }, clock) {
  if (!finishedAt) return startedAt && `Since ${clock.when(startedAt)}`;
  if (!startedAt) return `${clock.timeOf(finishedAt)} · start unknown`;
  const startDay = clock.dayOf(startedAt) === clock.dayOf(finishedAt) ? '' : `${clock.dayOf(startedAt)}, `;
  return `${startDay}${clock.timeOf(startedAt)}–${clock.timeOf(finishedAt)} · ${durationInWords(minutes * MINUTE)}`;
}

function Gap({ minutes }) {
  return (
    <View style={styles.entry}>
      <View style={styles.rail}>
        <View style={styles.line} />
      </View>
      <AppText kind="tag" tone="quiet" style={styles.gap}>
        {durationInWords(minutes * MINUTE)} between jobs
      </AppText>
    </View>
  );
}

function Stop({ stop, isNext, isLast, stamp }) {
  const navigation = useNavigation();
  const clock = useClock();
  const { number, serial, status, customer, reason, finishedAt, arrivedAt, gapMinutes } = stop;
  const tone = status === 'assigned' && !isNext ? 'neutral' : statusLooks[status].tone;
  const { solid, wash } = tones[tone];
  return (
    <View>
      {gapMinutes > 0 && <Gap minutes={gapMinutes} />}
      <Tappable testID={`stop-${serial}`} onPress={() => navigation.push('Meter', { serial })} style={styles.entry}>
        <View style={styles.rail}>
          <View style={[styles.node, { borderColor: solid, backgroundColor: finishedAt ? solid : wash }]}>
            <AppText kind="tag" tone={tone} allowFontScaling={false} style={finishedAt && styles.onSolid}>
              {number}
            </AppText>
          </View>
          {!isLast && <View style={styles.line} />}
        </View>
        <View style={[styles.words, !isLast && styles.beforeAnother]}>
          <Row spread wrap style={styles.headline}>
            <AppText kind="smallStrong" tone={tone}>
              {isNext ? 'Next' : STATUS_LABELS[status]}
            </AppText>
            {status === 'assigned' && isOverdue(stop, clock.today) ? (
              <AppText kind="small" tone="warning">
                Overdue: {clock.dayName(stop.plannedDate)}
              </AppText>
            ) : (
              <AppText kind="small" tone="quiet">
                {timesInWords(stop, clock)}
              </AppText>
            )}
          </Row>
          {reason && (
            <AppText kind="small" tone="danger">
              {FAILURE_REASONS[reason].label}
            </AppText>
          )}
          <AppText kind="small">{customer.address}</AppText>
          <AppText kind="small" tone="quiet">
            {customer.name} · {serial}
          </AppText>
          {wasSentLate(finishedAt, arrivedAt) && (
            <AppText kind="small" tone="quiet">
              Sent {clock.when(arrivedAt)}
            </AppText>
          )}
        </View>
        <Highlight stamp={stamp} />
      </Tappable>
    </View>
  );
}

export default memo(Stop);
