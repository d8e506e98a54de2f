import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

const UNSAVED = { title: 'Leave without saving?', message: 'What you typed here will be lost.' };
const SAVING = {
  title: 'Leave while this is being sent?',
  message: 'Leaving does not stop it. If it fails, you are told, but what you typed is lost.',
};

/** Asks before a screen with typed text is left. Gives the props for a `ConfirmSheet`. */
export function useLeaveGuard(hasEdits, isSaving) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState(null);
  if (leaving && !hasEdits) setLeaving(null);
  usePreventRemove(hasEdits, ({ data }) => setLeaving(data.action));
  return (
    leaving && {
      ...(isSaving ? SAVING : UNSAVED),
      action: 'Leave',
      kind: 'danger',
      onConfirm: () => navigation.dispatch(leaving),
      onClose: () => setLeaving(null),
    }
  );
}
