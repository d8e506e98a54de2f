// What the system does to the app: links, sleep, notifications and permissions.
import { act, screen, waitFor } from '@testing-library/react-native';
import { registerTaskAsync } from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { openAuthSessionAsync } from 'expo-web-browser';
import axios from 'axios';
import { Linking } from 'react-native';
import { appOnPhone, sees, tap, tapText } from '@/testing/app-on-phone';
import { phone } from '@/testing/native-modules';

const app = appOnPhone();
const email = 'ife.fitter@people.example';

function launch(initialUrl = null) {
  Linking.getInitialURL.mockResolvedValueOnce(initialUrl);
  Linking.addEventListener.mockClear();
  require('@/app/launch').launch();
  return Linking.addEventListener.mock.calls[0][1];
}

/** Does what the sign-in page at `url` does, and gives the link that it returns to. */
async function linkFrom(url) {
  const {
    code_challenge: codeChallenge,
    state,
    redirect_uri: redirect,
  } = Object.fromEntries(new URL(url).searchParams);
  await axios.get(url);
  await axios.post(`${app.url}/auth/code`, { email, codeChallenge });
  return `${redirect}?${new URLSearchParams({ code: await app.ask('codeFor', email), email, state })}`;
}

async function promptedUrl() {
  openAuthSessionAsync.mockClear();
  await tap('Sign in');
  await waitFor(() => expect(openAuthSessionAsync).toHaveBeenCalled());
  await screen.findByRole('button', { name: 'Sign in', disabled: false });
  const [url, , options] = openAuthSessionAsync.mock.lastCall;
  expect(options.showInRecents).toBe(true);
  return url;
}

describe('signing in', () => {
  test('finishes from the prompt, also when the system delivers the link as well', async () => {
    const hear = launch();
    app.show();
    openAuthSessionAsync.mockImplementationOnce(async (page) => {
      const url = await linkFrom(page);
      hear({ url });
      return { type: 'success', url };
    });
    await tap('Sign in');
    await sees('Live');
  });

  test('finishes from a link that comes after the prompt was dismissed, and a second prompt keeps the attempt', async () => {
    const hear = launch();
    app.show();
    const first = await promptedUrl();
    const url = await linkFrom(first);
    screen.unmount();
    app.show();
    expect(await promptedUrl()).toBe(first);
    hear({ url });
    await sees('Live');
  });

  test('finishes from the link that starts the app, and says so when that link is stale', async () => {
    launch();
    app.show();
    const url = await linkFrom(await promptedUrl());
    screen.unmount();
    launch(url);
    app.show();
    await sees('Live');
    await act(() => app.session.signOut());
    launch(url);
    await sees('That sign-in has expired. Sign in again.');
  });
});

test('a pocketed phone, whose timers stand still, sends its queue and shows its news from the background task', async () => {
  const job = await app.ask('meterIn', 'assigned', 'colleague');
  await app.rememberSignIn('colleague');
  await app.session.resume();
  const { queue, stop } = app.workspace();
  stop();
  await queue.add('start', job, {});
  const news = await app.ask('meterIn', 'assigned', 'colleague');
  Notifications.scheduleNotificationAsync.mockClear();

  // With no socket, only the task can bring the news.
  const { device } = require('@/services/device');
  const silentSocket = jest.spyOn(device, 'WebSocket').mockImplementation(() => ({ close() {} }));
  jest.useFakeTimers({ doNotFake: ['Date', 'nextTick', 'setImmediate', 'queueMicrotask', 'performance', 'hrtime'] });
  launch();
  const [name, task] = defineTask.mock.lastCall;
  const outcomes = [await task(), await task()];
  app.workspace().stop();
  jest.useRealTimers();
  silentSocket.mockRestore();

  expect([outcomes, registerTaskAsync.mock.lastCall]).toEqual([
    [1, 1],
    [name, { minimumInterval: 15 }],
  ]);
  expect((await app.ask('call', 'staff', 'get', `/meters/${job.serial}`)).status).toBe('in_progress');
  const { presence } = await app.ask('call', 'supervisor', 'get', `/installers/${job.installerId}`);
  expect([presence.unsent, typeof presence.unsentReportedAt]).toEqual([0, 'string']);
  expect(Notifications.scheduleNotificationAsync.mock.calls.map(([{ content }]) => content.data.meterSerial)).toEqual([
    job.serial,
    news.serial,
  ]);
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
