import { StackActions } from '@react-navigation/native';
import { statusLooks } from '@/styles/tokens';

export const lookOf = ({ type }) => statusLooks[type] ?? { tone: 'warning', icon: 'swap-horizontal' };

/** Marks a notification read and opens its meter, or the list when it is about several. */
export function openNotification({ navigation, commands, role }, { id, type, meterSerial, read }) {
  // With no signal it simply stays unread.
  if (!read) commands.markRead(id).catch(() => {});
  if (meterSerial) navigation.dispatch(StackActions.push('Meter', { serial: meterSerial }));
  else
    navigation.navigate(
      'Tabs',
      role === 'installer' ? { screen: 'Jobs' } : { screen: 'Stock', params: { status: type } },
      { pop: true },
    );
}
