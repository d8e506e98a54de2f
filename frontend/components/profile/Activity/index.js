import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { listInWords } from '@rules';
import { useClock } from '@/components/hooks/useClock';
import { eventReason, eventTitle, lateArrival } from '@/components/meters/eventWords';
import { AppText, Button, Card, Column, LinkRow, Section, TimelineEntry } from '@/components/ui';
import { statusLooks } from '@/styles/tokens';
import styles from './styles';

const SERIALS_SHOWN = 3;
const RECENT = 8;

/** Events as timeline rows: one request's meters become one row, and the first row of each day carries it. */
export function toTimeline(events, clock) {
  const rows = [];
  for (const event of events) {
    const last = rows.at(-1);
    if (last?.at === event.at && eventTitle(last) === eventTitle(event)) last.serials.push(event.meterSerial);
    else rows.push({ ...event, serials: [event.meterSerial], day: clock.dayOf(event.at) });
  }
  return rows.map((row, index) => ({
    ...row,
    opensDay: rows[index - 1]?.day !== row.day,
    closesDay: rows[index + 1]?.day !== row.day,
  }));
}

export function ActivityRow({ row }) {
  const navigation = useNavigation();
  const clock = useClock();
  const { serials } = row;
  return (
    <Column gap="sm" style={row.closesDay && styles.closesDay}>
      {row.opensDay && (
        <AppText kind="label" tone="good">
          {row.day}
        </AppText>
      )}
      <TimelineEntry
        tone={statusLooks[row.to].tone}
        title={eventTitle(row)}
        time={clock.timeOf(row.at)}
        lines={[listInWords(serials, SERIALS_SHOWN), eventReason(row), lateArrival(row, clock)]}
        isLast={row.closesDay}
        onPress={serials.length === 1 ? () => navigation.push('Meter', { serial: row.meterSerial }) : undefined}
      />
    </Column>
  );
}

export function RecentActivity({ installer: { uid, activity, activityCursor } }) {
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
            kind="quiet"
            label="All activity"
            onPress={() => navigation.navigate('InstallerActivity', { uid })}
          />
        )}
      </Card>
    </Section>
  );
}
