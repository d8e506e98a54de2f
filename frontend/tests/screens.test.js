import { fork } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import TextRecognition from '@react-native-ml-kit/text-recognition';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { Linking, NativeModules, Platform } from 'react-native';
import { Paths } from '@/testing/native-storage';

let backend, serials, session, App, http;

beforeAll(async () => {
  backend = fork(path.join(__dirname, '../../backend/testing/serve-rollout.js'));
  const [rollout] = await once(backend, 'message');
  serials = rollout.serials;
  Paths.document = fs.mkdtempSync(path.join(os.tmpdir(), 'meter-tracker-phone-'));
  // The app reads its server's address as it loads.
  Constants.expoConfig.extra.apiUrl = rollout.url;
  ({ session } = require('@/stores'));
  App = require('@/app/App').default;
  http = require('@/services/http');
  // Answers from a real server arrive whenever they do, which no act() can wrap.
  const report = console.error;
  jest
    .spyOn(console, 'error')
    .mockImplementation((first, ...rest) => String(first).includes('act(') || report(first, ...rest));
});

afterEach(async () => {
  Constants.expoConfig.extra.mapKeys = {};
  await act(() => session.signOut());
});

afterAll(async () => {
  backend.disconnect();
  await once(backend, 'exit');
  fs.rmSync(Paths.document, { recursive: true });
});

async function tokensOf(who) {
  backend.send(who);
  return (await once(backend, 'message'))[0];
}

async function openAs(who) {
  await require('@/services/device').device.secrets.write(
    'sign-in',
    JSON.stringify(http.credentialsFrom(await tokensOf(who))),
  );
  await session.resume();
  render(<App />);
  await screen.findByText('Live');
}

const tap = async (name) => fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
const tapText = async (text) => fireEvent.press((await screen.findAllByText(text))[0]);
const sees = async (text) => expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
const tab = (name) => fireEvent.press(screen.getByRole('tab', { name }));
const tabNames = () => screen.getAllByRole('tab').map(({ props }) => props.accessibilityLabel.split(',')[0]);

test('the sign-in screen', async () => {
  await session.resume();
  render(<App />);
  expect(await screen.findByRole('button', { name: 'Sign in', disabled: false })).toBeOnTheScreen();
});

test('the staff screens', async () => {
  await openAs('staff');
  expect(tabNames()).toEqual(['Dashboard', 'Meters', 'Companies', 'Notifications', 'Profile']);
  await tapText(serials.installed);
  await sees('Pending verification');
  await sees(/This build has no map key/);
  await tap('Reject');
  await sees('Reason');
  await tap('Close');
  await tap('Back');

  tab('Meters');
  fireEvent.press(await screen.findByRole('checkbox', { name: `Select ${serials.registered}` }));
  await tap('Allocate');
  await sees('Allocate 1 meter');
  await tap('Close');
  await tap('Register batch');
  fireEvent.changeText(screen.getByLabelText('Serials'), '04 1234 5678 4');
  await sees('04123456784');
  fireEvent.changeText(screen.getByLabelText('Serials'), '');
  await tap('Back');

  tab('Companies');
  await tap('Users');
  await sees('Musa Foreman');
  await tap('Back');
  await tapText('Brightline Metering');
  await tapText('Ife Fitter');
  await sees('Review 1 pending record');
});

test('the supervisor’s screens', async () => {
  Constants.expoConfig.extra.mapKeys = { [Platform.OS]: true };
  await openAs('supervisor');
  expect(tabNames()).toEqual(['Stock', 'Installers', 'Map', 'Notifications', 'Profile']);
  await tapText(serials.allocated);
  expect(await screen.findByDisplayValue('Chidinma Obiorah')).toBeOnTheScreen();
  fireEvent.press(screen.UNSAFE_getByType('MapView'), {
    nativeEvent: { coordinate: { latitude: 6.5, longitude: 3.25 } },
  });
  expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('6.5');
  await tap('Save details');
  await screen.findByRole('button', { name: 'Assign' });
  await tap('Back');

  tab('Map');
  expect(await screen.findByLabelText('3 meters')).toBeOnTheScreen();

  tab('Installers');
  await tapText('Ife Fitter');
  for (const section of ['Now', 'Needs action', 'Where', 'Track record', 'Evidence flags', 'Activity'])
    await sees(section);
  await tap('Reassign all open jobs (2)');
  await sees('Jide Joiner');
  await tap('Close');
  await tap('Failed: 1');
  await sees(serials.failed);
  await tap('Back');
  await tap('All activity');
  await sees('Customer absent');
});

test('the installer’s screens, with the serial read from the meter’s face', async () => {
  NativeModules.TextRecognition = {};
  const printed = serials.in_progress.replace(/^(\d\d)(\d{4})/, '$1 $2 ');
  TextRecognition.recognize.mockResolvedValue({
    blocks: [{ lines: ['230V 5(80)A 50Hz', printed].map((text) => ({ text })) }],
  });
  await openAs('installer');
  expect(tabNames()).toEqual(['Jobs', 'Map', 'Notifications', 'Profile']);

  await tapText(serials.in_progress);
  await tap('Report failure');
  await sees('Send report');
  await tap('Close');
  await tap('Complete installation');
  await tap('Read the serial with the camera');
  await tap('Take photo');
  expect(await screen.findByDisplayValue(serials.in_progress)).toBeOnTheScreen();
  await sees('GPS fix ±7 m');
  await tap('Back');
  await tap('Back');

  tab('Map');
  await sees('6.60180, 3.35150');
  tab(/Notifications/);
  await sees(`Meter ${serials.assigned} was assigned to you.`);
  tab('Profile');
  await tapText('Outbox');
  await sees('Nothing is waiting to be sent');
});

test('with location denied, Start offers the phone’s settings', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValueOnce({ status: 'denied' });
  const openSettings = jest.spyOn(Linking, 'openSettings');
  await openAs('installer');
  await tapText(serials.assigned);
  await tap('Start');
  await tap('Open settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
  expect(session.store.getState().workspace.queue.store.getState().actions).toEqual([]);
});

test('a push is shown by the phone, and tapping it opens its meter', async () => {
  await openAs('colleague');
  const { cache } = session.store.getState().workspace;
  await waitFor(async () => {
    await cache.reloadAll();
    expect(cache.store.getState().entries.me.data.pushToken).not.toBeNull();
  });
  const { accessToken } = await tokensOf('supervisor');
  const data = { to: 'assigned', expectedVersion: 5, installerId: session.store.getState().workspace.uid };
  await http.send(Constants.expoConfig.extra.apiUrl, {
    method: 'post',
    url: `/meters/${serials.failed}/transitions`,
    data,
    headers: { authorization: `Bearer ${accessToken}` },
  });

  await waitFor(() => expect(Notifications.scheduleNotificationAsync).toHaveBeenCalled());
  const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
  expect(request.content.body).toBe(`Meter ${serials.failed} was reassigned to you.`);
  act(() => Notifications.addNotificationResponseReceivedListener.mock.lastCall[0]({ notification: { request } }));
  await sees('Customer absent');
});
