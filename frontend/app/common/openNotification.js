import { StackActions } from '@react-navigation/native';
import { STATUSES } from '@rules';
import { statusLooks } from '@/styles/tokens';

const LOOKS = { ...statusLooks, edited: { tone: 'info', icon: 'create-outline' } };

export const lookOf = ({ type }) => LOOKS[type] ?? { tone: 'warning', icon: 'swap-horizontal' };

function listOf(role, type) {
  if (role === 'installer') return { screen: 'Jobs', params: { status: undefined } };
  return { screen: 'Stock', params: { status: STATUSES.includes(type) ? type : undefined } };
}

/** Marks a notification read and opens its meter, or the list when it is about several. */
export function openNotification({ navigation, commands, role }, { id, type, meterSerial, read }) {
  // With no signal it simply stays unread.
  if (!read) commands.markRead(id).catch(() => {});
  if (meterSerial) navigation.dispatch(StackActions.push('Meter', { serial: meterSerial }));
  else navigation.navigate('Tabs', listOf(role, type), { pop: true });
}
