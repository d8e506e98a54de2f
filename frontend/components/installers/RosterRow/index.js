import { useClock } from '@/components/hooks/useClock';
import Avatar from '@/components/people/Avatar';
import ResendInvite from '@/components/people/ResendInvite';
import { AppText, Bar, Card, Column, Figure, Row, Tappable } from '@/components/ui';
import AttentionPills from '../AttentionPills';
import { holdingsOf, todayOf } from '../figures';
import { presenceInWords } from '../presence';
import StateLine from '../StateLine';
import styles from './styles';

const Counts = ({ figures, small }) =>
  figures.map(({ label, count, tone }) => (
    <Row key={label} gap="xs">
      <Figure kind={small ? 'tag' : 'smallStrong'} value={count} tone={count ? tone : 'quiet'} />
      <AppText kind="small" tone="quiet" style={small && styles.fine}>
        {label}
      </AppText>
    </Row>
  ));

/** One installer on a phone. */
export default function RosterRow({ installer, onPress }) {
  const clock = useClock();
  const { displayName, status, state, presence, workload } = installer;
  const today = todayOf(installer);
  const isInvited = status === 'invited';
  return (
    <Card testID={`installer-${displayName}`} style={styles.card}>
      <Tappable onPress={onPress} style={styles.body}>
        <Row gap="ms">
          <Avatar name={displayName} online={presence.online} />
          <Column gap="xs" grow>
            <Row spread wrap style={styles.counts}>
              <AppText kind="strong" numberOfLines={2}>
                {displayName}
              </AppText>
              {status === 'active' && (presence.online || !!presence.lastContactAt) && (
                <AppText tone="quiet" style={styles.fine}>
                  {presence.online ? 'Online now' : `Heard ${clock.ago(presence.lastContactAt)}`}
                </AppText>
              )}
            </Row>
            <StateLine state={isInvited ? { ...state, text: presenceInWords(installer, clock) } : state} />
          </Column>
        </Row>
        <AttentionPills reasons={installer.reasons} />
        {workload.plannedToday > 0 && (
          <Row gap="ms" wrap style={styles.counts}>
            <Counts figures={[...today.slice(0, 2), { ...today[2], label: 'left today' }]} />
            <Column grow>
              <Bar parts={today.slice(0, 2)} total={workload.plannedToday} />
            </Column>
          </Row>
        )}
        {!isInvited && (
          <Row gap="ms" wrap style={styles.counts}>
            <Counts small figures={holdingsOf(installer)} />
          </Row>
        )}
      </Tappable>
      {isInvited && (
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
