import { useEffect, useEffectEvent } from 'react';
import { lookOf, openNotification } from '@/app/common/openNotification';
import { useMe, useWorkspace } from '@/components/hooks/useWorkspace';
import { systemAlerts } from '@/services/push/alerts';
import { announce, clearToasts } from '@/stores/toasts';

/** Shows new notifications at the top of the screen, and opens the one that is tapped, there or in the system's list. */
export function useNotices(navigation, ready) {
  const { connection, commands } = useWorkspace();
  const me = useMe();
  const open = (notification) => openNotification({ navigation, commands, role: me.role }, notification);

  const onFrame = useEffectEvent(({ type, notification }) => {
    if (type !== 'notification.created' || !me.notifyEnabled) return;
    announce(notification.text, { tone: lookOf(notification).tone, onPress: () => open(notification) });
  });
  // On a shared phone, the list may still hold somebody else's.
  const onTap = useEffectEvent((notification) => notification.toUid === me.uid && open(notification));

  useEffect(() => {
    if (!ready) return undefined;
    const stops = [
      connection.onFrame((frame) => onFrame(frame)),
      systemAlerts.onTap((notification) => onTap(notification)),
      clearToasts,
    ];
    return () => stops.forEach((stop) => stop());
  }, [connection, ready]);
}
