import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { isOverdue, metresBetween, OPEN_STATUSES } from '@rules';
import { useClock } from '@/components/hooks/useClock';
import { distanceInWords } from '@/components/meters/distance';
import { AppText, Card, Pill, Row, StatusPill } from '@/components/ui';
import { assignmentOf } from '../story';
import styles from './styles';

/** `here` is the phone's position, if it has one. */
export default function JobRow({ job, here }) {
  const navigation = useNavigation();
  const clock = useClock();
  const { serial, customer, plannedDate, pending } = job;
  const assignedAt = job.history && assignmentOf(job)?.at;
  const isOpen = OPEN_STATUSES.includes(job.status);
  const overdue = isOverdue(job, clock.today);
  return (
    <Card testID={`job-${serial}`} onPress={() => navigation.navigate('Meter', { serial })} style={styles.card}>
      <Row spread wrap>
        <AppText kind="strong">{serial}</AppText>
        <StatusPill status={job.status} />
      </Row>
      <View>
        <Row spread>
          <AppText numberOfLines={1}>{customer.name}</AppText>
          {here && isOpen && (
            <AppText kind="smallStrong" tone="neutral" style={styles.distance}>
              {customer.approximate && 'about '}
              {distanceInWords(metresBetween(here, customer))} away
            </AppText>
          )}
        </Row>
        <AppText kind="small" tone="quiet" numberOfLines={2}>
          {customer.address}
        </AppText>
      </View>
      <Row spread wrap style={styles.dates}>
        <AppText kind="small" tone="quiet">
          {assignedAt ? `Assigned: ${clock.dayOf(assignedAt)}` : clock.when(job.updatedAt)}
        </AppText>
        {pending && <Pill icon="cloud-upload-outline" tone="info" label="Waiting to send" />}
        {!pending && plannedDate && isOpen && (
          <AppText kind="smallStrong" tone={overdue ? 'warning' : 'neutral'}>
            {overdue ? 'Overdue' : 'Planned'}: {clock.dayName(plannedDate)}
          </AppText>
        )}
      </Row>
    </Card>
  );
}
