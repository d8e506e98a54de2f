import { useEffect, useEffectEvent } from 'react';
import { interrupts } from '@rules';
import { lookOf, openNotification, serialBeside } from '@/app/common/openNotification';
import { useMe, useWorkspace } from '@/components/hooks/useWorkspace';
import { systemAlerts } from '@/services/push/alerts';
import { createHeadlines } from '@/stores/news';
import { announce, clearToasts } from '@/stores/toasts';

/** Shows exceptions at the top of the screen, and opens the one that is tapped, there or in the system's list. */
export function useNotices(navigation, ready) {
  const { connection, commands } = useWorkspace();
  const me = useMe();
  const open = (notification) => openNotification({ navigation, commands }, notification);

  const isUrgent = useEffectEvent(
    ({ type, notification }) =>
      type === 'notification.created' && me.notifyEnabled && interrupts(me.role, notification),
  );
  const onHeadline = useEffectEvent((notification) =>
    announce(notification.text, {
      tone: lookOf(notification).tone,
      detail: [serialBeside(notification), notification.remedy?.label].filter(Boolean).join(' · '),
      onPress: () => open(notification),
    }),
  );
  // On a shared phone, the list may still hold somebody else's.
  const onTap = useEffectEvent((notification) => notification.toUid === me.uid && open(notification));

  useEffect(() => {
    if (!ready) return undefined;
    const headlines = createHeadlines({ fetchWhole: commands.notification, show: (whole) => onHeadline(whole) });
    const stops = [
      connection.onFrame((frame) => isUrgent(frame) && headlines.hear(frame.notification)),
      headlines.stop,
      systemAlerts.onTap((notification) => onTap(notification)),
      clearToasts,
    ];
    return () => stops.forEach((stop) => stop());
  }, [connection, commands, ready]);
}
