import { useState } from 'react';
import { useLive } from '@/components/hooks/useLive';
import { useTask } from '@/components/hooks/useTask';
import { useMe, useWorkspace } from '@/components/hooks/useWorkspace';
import LiveList from '@/components/live/LiveList';
import Screen from '@/components/live/Screen';
import RemedySheet from '@/components/meters/RemedySheet';
import { Blank, Button, Problem } from '@/components/ui';
import { resources } from '@/stores/resources';
import { markRead, openNotification } from '../openNotification';
import { NotificationRow, RestOfRun, RunRow } from './rows';
import { useLines } from './useLines';

const newestIn = ({ id, run }) => run?.newestId ?? id;

export default function Notifications({ navigation }) {
  const { commands } = useWorkspace();
  const me = useMe();
  const { live, rows, members, toggle } = useLines();
  const [mending, setMending] = useState(null);
  const task = useTask();
  const unread = useLive(resources.unread).data?.count;
  const open = (notification) => openNotification({ navigation, commands }, notification);

  function mend(notification) {
    if (notification.remedy.kind === 'correct_address') return open(notification);
    markRead(commands, notification);
    setMending({ ...notification.remedy, serial: notification.meterSerial });
  }

  function renderRow(row) {
    if (row.notification) return <NotificationRow row={row} onOpen={open} onMend={mend} />;
    return row.run ? <RunRow row={row} onPress={() => toggle(row.id)} /> : <RestOfRun live={members} />;
  }

  const markAll = unread > 0 && rows?.length > 0 && (
    <Button
      small
      kind="plain"
      icon="checkmark-done"
      label="Mark all read"
      busy={task.busy}
      onPress={() => task.run(() => commands.markAllRead(newestIn(rows[0])))}
    />
  );
  return (
    <Screen title="Notifications" subtitle={me.orgName} footer={markAll} toolbar={<Problem error={task.error} />}>
      <LiveList
        live={live}
        rows={rows}
        keyOf={({ id, run }) => (run ? `run ${id}` : id)}
        stampOf={newestIn}
        typeOf={({ run }) => (run ? 'run' : 'notification')}
        empty={
          <Blank icon="notifications-outline" title="Nothing yet" text="Changes that concern you are listed here." />
        }
        renderRow={renderRow}
      />
      {mending && <RemedySheet {...mending} onClose={() => setMending(null)} />}
    </Screen>
  );
}
