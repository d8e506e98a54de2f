// What the system does to the app: sleep, notifications and permissions.
import { act, screen, waitFor } from '@testing-library/react-native';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import axios from 'axios';
import { Linking } from 'react-native';
import { appOnPhone, sees, tab, tap, tapText } from '@/testing/app-on-phone';
import { phone } from '@/testing/native-modules';

const { Failed, Success } = BackgroundTaskResult;
const app = appOnPhone();
const statusOf = async (serial) => (await app.ask('call', 'staff', 'get', `/meters/${serial}`)).status;
const shown = () => Notifications.scheduleNotificationAsync.mock.calls.map(([request]) => request);

/** Loads the app as the system does for its background task, with no timers and no socket, and gives `run` the task. */
async function inPocket(run) {
  Notifications.scheduleNotificationAsync.mockClear();
  const { device } = require('@/services/device');
  const silentSocket = jest.spyOn(device, 'WebSocket').mockImplementation(() => ({ close() {} }));
  jest.useFakeTimers({ doNotFake: ['Date', 'nextTick', 'setImmediate', 'queueMicrotask', 'performance', 'hrtime'] });
  try {
    require('@/app/launch').launch();
    return await run(defineTask.mock.lastCall[1]);
  } finally {
    app.workspace()?.stop();
    jest.useRealTimers();
    silentSocket.mockRestore();
  }
}

test('a pocketed phone sends its queue and shows its news from the background task, once there is signal', async () => {
  const job = await app.ask('meterIn', 'assigned', 'colleague');
  await app.rememberSignIn('colleague');
  await app.session.resume();
  const { queue, stop } = app.workspace();
  stop();
  await queue.add('start', job, {});
  const news = await app.ask('meterIn', 'assigned', 'colleague');

  const noSignal = jest.spyOn(axios, 'request').mockRejectedValue(new Error('Network Error'));
  const outcomes = await inPocket(async (task) => {
    const withoutSignal = await task();
    noSignal.mockRestore();
    return [withoutSignal, await task(), await task()];
  }).finally(() => noSignal.mockRestore());

  expect(outcomes).toEqual([Failed, Success, Success]);
  expect(registerTaskAsync).toHaveBeenLastCalledWith(defineTask.mock.lastCall[0], { minimumInterval: 15 });
  expect(await statusOf(job.serial)).toBe('in_progress');
  const { presence } = await app.ask('call', 'supervisor', 'get', `/installers/${job.installerId}`);
  expect([presence.unsent, typeof presence.unsentReportedAt]).toEqual([0, 'string']);
  expect(shown().map(({ content }) => content.data.meterSerial)).toEqual([job.serial, news.serial]);
  expect(shown()[1].content.body).toBe(`Meter ${news.serial} was assigned to you.`);
  expect(JSON.stringify(shown())).not.toContain(news.customer.address);
});

test('the background task shows nothing when nobody is signed in, or notifications are switched off', async () => {
  expect([await inPocket((task) => task()), shown()]).toEqual([Success, []]);
  await app.ask('call', 'colleague', 'patch', '/me', { notifyEnabled: false });
  await app.ask('meterIn', 'assigned', 'colleague');
  await app.rememberSignIn('colleague');
  expect([await inPocket((task) => task()), shown()]).toEqual([Success, []]);
});

test('a notification about several meters holds only what a phone can keep, and opens them', async () => {
  const { installerId } = await app.ask('meterIn', 'assigned', 'installer');
  const meters = [await app.ask('meterIn', 'allocated'), await app.ask('meterIn', 'allocated')];
  await app.ask('call', 'supervisor', 'post', '/assignments', {
    installerId,
    meters: meters.map(({ serial, version }) => ({ serial, expectedVersion: version })),
  });
  await app.rememberSignIn('installer');
  await inPocket((task) => task());
  const request = shown().at(-1);
  expect(request).toMatchObject({ identifier: expect.any(String), content: { data: { count: 2 } } });
  expect(Object.values(request.content.data)).not.toContain(null);

  await app.openAs('installer');
  tab('Profile');
  act(() => Notifications.addNotificationResponseReceivedListener.mock.lastCall[0]({ notification: { request } }));
  expect(await screen.findByRole('heading', { name: '2 meters' })).toBeOnTheScreen();
});

test('a push is shown by the phone, and tapping it opens its meter, also when that starts the app', async () => {
  await app.openAs('installer');
  const { cache } = app.workspace();
  await waitFor(async () => {
    await cache.reloadAll();
    expect(cache.store.getState().entries.me.data.pushToken).not.toBeNull();
  });
  Notifications.scheduleNotificationAsync.mockClear();
  const { serial } = await app.ask('meterIn', 'assigned', 'installer');

  await waitFor(() => expect(Notifications.scheduleNotificationAsync).toHaveBeenCalled());
  const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
  expect(request.content.body).toBe(`Meter ${serial} was assigned to you.`);
  act(() => Notifications.addNotificationResponseReceivedListener.mock.lastCall[0]({ notification: { request } }));
  await screen.findByRole('heading', { name: serial });

  screen.unmount();
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: { request } });
  app.show();
  expect(await screen.findByRole('heading', { name: serial })).toBeOnTheScreen();
});

test.each([
  ['denied', 'Allow location in settings'],
  ['approximate', 'Allow precise location in settings'],
])('with location %s, Start says why and offers the phone’s settings', async (access, title) => {
  phone.location = access;
  Linking.openSettings.mockClear();
  await app.openAs('installer');
  await tapText(app.serials.assigned);
  await tap('Start');
  await sees(title);
  await tap('Open settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  expect(app.workspace().queue.store.getState().actions).toEqual([]);
});

test.each([
  ['location', 'approximate', 'Complete installation', 'Allow precise location in settings', 'GPS fix ±7 m'],
  ['camera', 'denied', 'Add photo', 'Allow the camera in settings', 'Take photo'],
])('once the %s is allowed in the settings, the work goes on', async (part, state, action, request, next) => {
  phone[part] = state;
  await app.openAs('installer');
  await tapText(app.serials.in_progress);
  if (part === 'camera') await tap('Complete installation');
  await tap(action);
  await sees(request);
  await tap('Open settings');
  phone.reset();
  expect(screen.queryByText(request)).toBeNull();
  await tap(action);
  await sees(next);
});
