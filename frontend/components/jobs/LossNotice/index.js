import * as Haptics from 'expo-haptics';
import { useEffect } from 'react';
import { Notice } from '@/components/ui';
import { lossInWords } from '../lossWords';

/** Says why a meter is no longer to be fitted for this job. `loss` comes from `useJob`. */
export default function LossNotice({ loss, text }) {
  useEffect(() => {
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning).catch(() => {});
  }, []);
  return <Notice tone="danger" title={lossInWords(loss)} text={text} />;
}
