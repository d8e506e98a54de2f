import { View } from 'react-native';
import { useClock } from '@/components/hooks/useClock';
import { useIsDesk } from '@/components/hooks/useIsDesk';
import { AppText, Awaiting, Button, Card, Column, Icon, IconChip, Row, Tappable } from '@/components/ui';
import { lookOf, serialBeside } from '../openNotification';
import styles from './styles';

function Line({ look, text, facts, isUnread, children, ...props }) {
  const detail = facts.filter(Boolean).join(' · ');
  return (
    <Tappable aria-label={`${isUnread ? 'Unread: ' : ''}${text} · ${detail}`} style={styles.line} {...props}>
      <Row gap="ms">
        <IconChip name={look.icon} tone={look.tone} />
        <Column gap="xs" grow>
          <AppText kind={isUnread ? 'strong' : 'body'} tone={isUnread ? undefined : 'quiet'} numberOfLines={6}>
            {text}
          </AppText>
          <AppText kind="small" tone="quiet">
            {detail}
          </AppText>
        </Column>
        {children ?? (isUnread && <Icon name="ellipse" tone="good" size={10} />)}
      </Row>
    </Tappable>
  );
}

export function NotificationRow({ row: { notification, isInRun }, onOpen, onMend }) {
  const clock = useClock();
  const isDesk = useIsDesk();
  const { text, meterSerial, remedy, read, at } = notification;
  return (
    <Card testID="notification" style={[styles.card, isDesk && styles.deskCard, isInRun && styles.inRun]}>
      <Line
        look={lookOf(notification)}
        text={text}
        facts={[serialBeside(notification), clock.when(at)]}
        isUnread={!read}
        onPress={() => onOpen(notification)}
      />
      {remedy && (
        <View style={isDesk ? styles.deskRemedy : styles.remedy}>
          <Button
            small
            harmless
            kind="plain"
            label={remedy.label}
            aria-label={`${remedy.label}: ${meterSerial}`}
            onPress={() => onMend(notification)}
          />
        </View>
      )}
    </Card>
  );
}

export function RunRow({ row: { run, isOpen = false }, onPress }) {
  const clock = useClock();
  const span = [...new Set([run.since, run.at].map((moment) => clock.when(moment)))].join(' to ');
  return (
    <Card style={styles.card}>
      <Line
        look={{ icon: 'checkmark-done', tone: 'good' }}
        text={run.text}
        facts={[run.unread > 0 && `${run.unread.toLocaleString('en')} unread`, span]}
        isUnread={run.unread > 0}
        aria-expanded={isOpen}
        onPress={onPress}
      >
        <Icon name={isOpen ? 'chevron-down' : 'chevron-forward'} />
      </Line>
    </Card>
  );
}

export function RestOfRun({ live }) {
  if (!live.data) return <Awaiting live={live} />;
  return <Button small harmless kind="quiet" label="Show more" onPress={live.loadMore} />;
}
