import { useSyncExternalStore } from 'react';
import { Keyboard, KeyboardAvoidingView, Platform } from 'react-native';

function subscribe(onChange) {
  const subscriptions = ['keyboardDidShow', 'keyboardDidHide'].map((name) => Keyboard.addListener(name, onChange));
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** Edge to edge, Android reports a closed keyboard as being as tall as the system's bars, so it is then ignored. */
export default function AboveKeyboard(props) {
  const isOpen = useSyncExternalStore(subscribe, () => Keyboard.isVisible());
  return <KeyboardAvoidingView {...props} behavior="padding" enabled={isOpen || Platform.OS !== 'android'} />;
}
