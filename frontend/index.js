import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import App from '@/app/App';
import { clearScratch } from '@/services/files';
import { keepAppOffline } from '@/services/host';
import { session } from '@/stores';

// In a browser, the sign-in popup ends here: it hands its code to the tab that opened it, and is closed.
if (maybeCompleteAuthSession().type !== 'success') {
  clearScratch();
  session.resume();
  keepAppOffline();
  registerRootComponent(App);
}
