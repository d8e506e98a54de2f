import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'catch-up';
// The shortest that Android allows. Both systems take it as a wish.
const EVERY_MINUTES = 15;

/** Has the system run `work` now and then while the app is pocketed or closed. Call it as the app loads. */
export function workInBackground(work) {
  defineTask(TASK, () =>
    work().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  // A user can forbid background work. The app then sends only while it is open.
  registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES }).catch(() => {});
}
