import { workInBackground } from '@/services/background';
import { clearScratch } from '@/services/files';
import { keepAppOffline, onSignInLink } from '@/services/host';
import { session } from '@/stores';

/** What happens as the app loads, whether a person or the system's background task has started it. */
export function launch() {
  clearScratch();
  session.resume();
  onSignInLink(session.finishSignIn);
  workInBackground(session.catchUp);
  keepAppOffline();
}
