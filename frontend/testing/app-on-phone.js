import { fork } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import axios from 'axios';
import Constants from 'expo-constants';
import PhoneFormData from 'react-native/Libraries/Network/FormData';
import { asMultipart, phone } from './native-modules';
import { Paths } from './native-storage';

global.FormData = PhoneFormData;
axios.interceptors.request.use((request) => {
  if (!(request.data instanceof PhoneFormData)) return request;
  request.headers.setContentType('multipart/form-data; boundary=between-parts');
  return { ...request, data: asMultipart(request.data, 'between-parts') };
});

/** The whole app against the real backend, for a test file. The object fills before the first test. */
export function appOnPhone() {
  let backend, disk;

  const app = {
    /** One of the requests in the backend's serve-rollout.js. */
    async ask(...request) {
      backend.send(request);
      return (await once(backend, 'message'))[0];
    },
    workspace: () => app.session.store.getState().workspace,
    show() {
      const App = require('@/app/App').default;
      render(<App />);
    },
    async rememberSignIn(who) {
      const credentials = require('@/services/http').credentialsFrom(await app.ask('signIn', who));
      await require('@/services/device').device.secrets.write('sign-in', JSON.stringify(credentials));
    },
    async openAs(who) {
      await app.rememberSignIn(who);
      await app.session.resume();
      app.show();
      await screen.findByText('Live');
    },
  };

  beforeAll(async () => {
    backend = fork(path.join(__dirname, '../../backend/testing/serve-rollout.js'));
    Object.assign(app, (await once(backend, 'message'))[0]);
    disk = fs.mkdtempSync(path.join(os.tmpdir(), 'meter-tracker-phone-'));
    Object.assign(Paths, { document: path.join(disk, 'Documents'), cache: path.join(disk, 'Caches') });
    // The app reads its server's address as it loads.
    Constants.expoConfig.extra.apiUrl = app.url;
    app.session = require('@/stores').session;
    // Answers from a real server arrive whenever they do, which no act() can wrap.
    const report = console.error;
    jest
      .spyOn(console, 'error')
      .mockImplementation((first, ...rest) => String(first).includes('act(') || report(first, ...rest));
  });

  afterEach(async () => {
    Constants.expoConfig.extra.mapKeys = {};
    phone.reset();
    await act(() => app.session.signOut());
  });

  afterAll(async () => {
    backend.disconnect();
    await once(backend, 'exit');
    fs.rmSync(disk, { recursive: true });
  });

  return app;
}

export const tap = async (name) => fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
export const tapText = async (text) => fireEvent.press((await screen.findAllByText(text))[0]);
export const sees = async (text) => expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
export const tab = (name) => fireEvent.press(screen.getByRole('tab', { name }));
