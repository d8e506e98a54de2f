import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

/** Asks before a screen with typed text is left. Gives the props for a `ConfirmSheet`. */
export function useLeaveGuard(hasEdits) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState(null);
  usePreventRemove(hasEdits, ({ data }) => setLeaving(data.action));
  return (
    leaving && {
      title: 'Leave without saving?',
      message: 'What you typed here will be lost.',
      action: 'Leave',
      kind: 'danger',
      onConfirm: () => navigation.dispatch(leaving),
      onClose: () => setLeaving(null),
    }
  );
}
