import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useClock } from '@/components/hooks/useClock';
import { editInWords } from '@/components/meters/detailWords';
import { eventReason, eventTitle, eventTone, lateArrival } from '@/components/meters/eventWords';
import { AppText, Button, Card, Column, LinkRow, Section, TimelineEntry } from '@/components/ui';
import styles from './styles';

const RECENT = 8;

const serialsInWords = ({ serials, count }) =>
  serials.join(', ') + (count > serials.length ? ` and ${(count - serials.length).toLocaleString('en')} more` : '');

/** Activity as timeline rows: the first row of each day carries it. */
export function toTimeline(activity, clock) {
  // A page that an earlier release saved for offline use holds single events.
  const rows = activity.map((row) => ({ count: 1, serials: [row.meterSerial], ...row, day: clock.dayOf(row.at) }));
  return rows.map((row, index) => ({
    ...row,
    opensDay: rows[index - 1]?.day !== row.day,
    closesDay: rows[index + 1]?.day !== row.day,
  }));
}

export function ActivityRow({ row }) {
  const navigation = useNavigation();
  const clock = useClock();
  const edited = row.correction === 'edit' && row.changes ? editInWords(row, clock) : [];
  return (
    <Column gap="sm" style={row.closesDay && styles.closesDay}>
      {row.opensDay && (
        <AppText kind="label" tone="good">
          {row.day}
        </AppText>
      )}
      <TimelineEntry
        tone={eventTone(row)}
        title={eventTitle(row)}
        time={clock.timeOf(row.at)}
        lines={[serialsInWords(row), eventReason(row), ...edited, lateArrival(row, clock)]}
        isLast={row.closesDay}
        onPress={row.count === 1 ? () => navigation.push('Meter', { serial: row.meterSerial }) : undefined}
      />
    </Column>
  );
}

export function RecentActivity({ installer: { uid, orgId, activity, activityCursor } }) {
  const navigation = useNavigation();
  const rows = toTimeline(activity, useClock());
  return (
    <Section title="Activity">
      <Card>
        {!rows.length && (
          <LinkRow
            icon="pulse"
            tone="neutral"
            title="No activity yet"
            text="It starts with the first assigned meter."
          />
        )}
        {rows.length > 0 && (
          <View>
            {rows.slice(0, RECENT).map((row) => (
              <ActivityRow key={row.id} row={row} />
            ))}
          </View>
        )}
        {(activityCursor || rows.length > RECENT) && (
          <Button
            small
            harmless
            kind="quiet"
            label="All activity"
            onPress={() => navigation.navigate('InstallerActivity', { uid, orgId })}
          />
        )}
      </Card>
    </Section>
  );
}
