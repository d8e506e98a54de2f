import * as Haptics from 'expo-haptics';
import { useEffect } from 'react';
import { Notice } from '@/components/ui';

export default function ReassignedNotice({ text }) {
  useEffect(() => {
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning).catch(() => {});
  }, []);
  return <Notice tone="danger" title="This job has been reassigned. Do not fit the meter." text={text} />;
}
