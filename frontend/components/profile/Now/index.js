import { useNavigation } from '@react-navigation/native';
import { isStuck, photosOnPhoneInWords, plural } from '@rules';
import { useClock } from '@/components/hooks/useClock';
import { openJobsOf } from '@/components/installers/presence';
import { AppText, Card, Column, Divider, Figure, LinkRow, Ring, Row, Section } from '@/components/ui';
import { statusLooks } from '@/styles/tokens';
import styles from './styles';

function unsentInWords({ unsent, unsentReportedAt, online }, clock) {
  if (!unsentReportedAt) return 'The phone has not reported yet';
  const what = unsent ? plural(unsent, 'unsent action') : 'Nothing unsent';
  return online ? what : `${what}, as of ${clock.ago(unsentReportedAt)}`;
}

function headline(installer) {
  if (installer.started.length) return 'On a job';
  if (!openJobsOf(installer)) return 'No open jobs';
  // Offline, an installer may well be working: the server cannot know.
  return installer.presence.online ? 'Between jobs' : 'Out of contact';
}

export default function Now({ installer }) {
  const navigation = useNavigation();
  const clock = useClock();
  const { started, counts, presence, workload } = installer;
  const { doneToday, plannedToday } = workload;
  const today = plannedToday ? `${doneToday} of ${plannedToday} done today` : 'Nothing planned today';
  return (
    <Section title="Now">
      <Card>
        <Row gap="md" wrap>
          <Ring progress={plannedToday ? doneToday / plannedToday : 0} label={today} size={84}>
            <Figure value={doneToday} kind="title" />
            {plannedToday > 0 && (
              <AppText kind="tag" tone="quiet">
                of {plannedToday}
              </AppText>
            )}
          </Ring>
          <Column gap="xs" style={styles.words}>
            <AppText kind="heading">{headline(installer)}</AppText>
            <AppText kind="small">{today}</AppText>
            <AppText kind="small" tone={presence.unsent ? 'warning' : 'quiet'}>
              {unsentInWords(presence, clock)}
            </AppText>
            {installer.photosOnPhone > 0 && (
              <AppText kind="small" tone="warning">
                {photosOnPhoneInWords(installer.photosOnPhone)}
              </AppText>
            )}
          </Column>
        </Row>
        {started.length > 0 && <Divider />}
        {started.map(({ serial, customer, startedAt }) => (
          <LinkRow
            key={serial}
            icon={statusLooks.in_progress.icon}
            tone={isStuck(startedAt, clock.now) ? 'danger' : 'warning'}
            title={`${serial} · ${clock.since(startedAt)}`}
            text={`${customer.address} · since ${clock.when(startedAt)}`}
            onPress={() => navigation.push('Meter', { serial })}
          />
        ))}
        {counts.in_progress > started.length && (
          <AppText kind="small" tone="quiet">
            And {counts.in_progress - started.length} more in progress.
          </AppText>
        )}
      </Card>
    </Section>
  );
}
