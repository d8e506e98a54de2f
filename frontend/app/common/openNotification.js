import { StackActions } from '@react-navigation/native';
import { statusLooks } from '@/styles/tokens';

const LOOKS = { ...statusLooks, edited: { tone: 'info', icon: 'create-outline' } };

export const lookOf = ({ type }) => LOOKS[type] ?? { tone: 'warning', icon: 'swap-horizontal' };

/** The serial that stands beside a notification's text, unless the text has it. */
export const serialBeside = ({ text, meterSerial }) =>
  meterSerial && !text.includes(meterSerial) ? meterSerial : null;

// With no signal it simply stays unread.
export const markRead = (commands, { id, read }) => read || commands.markRead(id).catch(() => {});

/** Marks a notification read, and opens its meter or meters. */
export function openNotification({ navigation, commands }, notification) {
  const { id, meterSerial: serial } = notification;
  markRead(commands, notification);
  navigation.dispatch(serial ? StackActions.push('Meter', { serial }) : StackActions.push('NotifiedMeters', { id }));
}
