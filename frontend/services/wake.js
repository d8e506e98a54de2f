import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { baseUrl } from './host';

// NetInfo is only a hint, and its own probe would call a third party. The connection asks our server instead.
NetInfo.configure({ reachabilityUrl: `${baseUrl}/health`, reachabilityShouldRun: () => false });

/** Calls `handler` when the app comes to the front or the network changes. */
export function onWake(handler) {
  let last;
  const stopNetwork = NetInfo.addEventListener(({ type, isConnected }) => {
    const current = `${type} ${isConnected}`;
    if (last && last !== current) handler();
    last = current;
  });
  const appState = AppState.addEventListener('change', (state) => state === 'active' && handler());
  return () => {
    stopNetwork();
    appState.remove();
  };
}
