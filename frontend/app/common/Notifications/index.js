import { useClock } from '@/components/hooks/useClock';
import { useLive } from '@/components/hooks/useLive';
import { useTask } from '@/components/hooks/useTask';
import { useMe, useWorkspace } from '@/components/hooks/useWorkspace';
import LiveList from '@/components/live/LiveList';
import Screen from '@/components/live/Screen';
import { AppText, Blank, Button, Card, Column, Icon, IconChip, Problem, Row } from '@/components/ui';
import { resources } from '@/stores/resources';
import { lookOf, openNotification } from '../openNotification';

export default function Notifications({ navigation }) {
  const { commands } = useWorkspace();
  const me = useMe();
  const clock = useClock();
  const live = useLive(resources.notifications);
  const task = useTask();
  const items = live.data?.items;
  const unread = useLive(resources.unread).data?.count;
  const markAll = unread > 0 && items?.length > 0 && (
    <Button
      small
      kind="plain"
      icon="checkmark-done"
      label="Mark all read"
      busy={task.busy}
      onPress={() => task.run(() => commands.markAllRead(items[0].id))}
    />
  );
  return (
    <Screen title="Notifications" subtitle={me.orgName} footer={markAll} toolbar={<Problem error={task.error} />}>
      <LiveList
        live={live}
        keyOf={({ id }) => id}
        stampOf={({ id }) => id}
        empty={
          <Blank icon="notifications-outline" title="Nothing yet" text="Changes that concern you are listed here." />
        }
        renderRow={(notification) => (
          <Card
            aria-label={`${notification.read ? '' : 'Unread: '}${notification.text} ${clock.when(notification.at)}`}
            onPress={() => openNotification({ navigation, commands, role: me.role }, notification)}
          >
            <Row gap="ms">
              <IconChip name={lookOf(notification).icon} tone={lookOf(notification).tone} />
              <Column gap="xs" grow>
                <AppText kind={notification.read ? 'body' : 'strong'} tone={notification.read ? 'quiet' : undefined}>
                  {notification.text}
                </AppText>
                <AppText kind="small" tone="quiet">
                  {clock.when(notification.at)}
                </AppText>
              </Column>
              {!notification.read && <Icon name="ellipse" tone="good" size={10} />}
            </Row>
          </Card>
        )}
      />
    </Screen>
  );
}
