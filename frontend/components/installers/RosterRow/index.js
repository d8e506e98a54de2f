import { countOf, FITTED_STATUSES } from '@rules';
import { useClock } from '@/components/hooks/useClock';
import Avatar from '@/components/people/Avatar';
import ResendInvite from '@/components/people/ResendInvite';
import { AppText, Bar, Card, Column, Figure, Row, Tappable } from '@/components/ui';
import AttentionPills from '../AttentionPills';
import { openJobsOf, presenceInWords } from '../presence';
import styles from './styles';

function Count({ label, value }) {
  return (
    <Row gap="xs">
      <Figure kind="smallStrong" value={value} />
      <AppText kind="small" tone="quiet">
        {label}
      </AppText>
    </Row>
  );
}

export default function RosterRow({ installer, selected, onPress }) {
  const clock = useClock();
  const { displayName, status, counts, presence, workload, reasons } = installer;
  return (
    <Card testID={`installer-${displayName}`} selected={selected} style={styles.card}>
      <Tappable onPress={onPress} style={styles.body}>
        <Row gap="ms">
          <Avatar name={displayName} online={presence.online} />
          <Column gap="xs" grow>
            <AppText kind="strong" numberOfLines={2}>
              {displayName}
            </AppText>
            <AppText kind="small" tone={presence.online ? 'good' : 'quiet'}>
              {presenceInWords(installer, clock)}
            </AppText>
          </Column>
          {workload.plannedToday > 0 && (
            <Column gap="xs" style={styles.today}>
              <AppText kind="tag" tone="quiet" centred>
                {workload.doneToday} of {workload.plannedToday} today
              </AppText>
              <Bar parts={[{ count: workload.doneToday, tone: 'good' }]} total={workload.plannedToday} />
            </Column>
          )}
        </Row>
        {status !== 'invited' && (
          <Row gap="md" wrap style={styles.counts}>
            <Count label="open" value={openJobsOf(installer)} />
            <Count label="installed" value={countOf(counts, FITTED_STATUSES)} />
            <Count label="failed" value={counts.failed} />
          </Row>
        )}
        <AttentionPills reasons={reasons} />
      </Tappable>
      {status === 'invited' && (
        <Column gap="sm" style={styles.resend}>
          <AppText kind="small" tone="quiet">
            {installer.email}
          </AppText>
          <ResendInvite key={installer.uid} user={installer} />
        </Column>
      )}
    </Card>
  );
}
