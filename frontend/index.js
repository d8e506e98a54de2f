import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import App from '@/app/App';
import { launch } from '@/app/launch';

// In a browser, the sign-in popup ends here: it hands its code to the tab that opened it, and is closed.
if (maybeCompleteAuthSession().type !== 'success') {
  launch();
  registerRootComponent(App);
}
