// Signing in, by each way in which the system can bring the page's link back to the app.
import { act, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { openAuthSessionAsync } from 'expo-web-browser';
import { AppState, Linking } from 'react-native';
import { appOnPhone, sees, tap, tapText } from '@/testing/app-on-phone';
import { phone } from '@/testing/native-modules';
import { collectGarbage } from '@/testing/native-storage';

const app = appOnPhone();
const email = 'ife.fitter@people.example';

/** Starts the app. React Native's own initial URL stays empty, as it does when Android revives an app that it ended. */
function launch(link = null) {
  phone.link = link;
  const sources = [Linking.addEventListener, AppState.addEventListener];
  for (const source of sources) source.mockClear();
  require('@/app/launch').launch();
  const [onUrl, onState] = sources.map((source) => source.mock.calls[0]?.[1]);
  const inNewWindow = (url) => {
    phone.link = url;
    onState?.('active');
  };
  const inOpenWindow = (url) => {
    phone.link = url;
    onUrl?.({ url });
  };
  return { inOpenWindow, inNewWindow, returnByIcon: () => onState?.('active') };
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

test('it finishes from the prompt, also when the system delivers the link as well', async () => {
  const { inOpenWindow } = launch();
  app.show();
  openAuthSessionAsync.mockImplementationOnce(async (page) => {
    const url = await linkFrom(page);
    inOpenWindow(url);
    return { type: 'success', url };
  });
  await tap('Sign in');
  await sees('Live');
});

test.each(['inOpenWindow', 'inNewWindow'])(
  'it finishes from a link that comes after the prompt was dismissed (%s), and a second prompt keeps the attempt',
  async (arrival) => {
    const system = launch();
    app.show();
    const first = await promptedUrl();
    const url = await linkFrom(first);
    system.returnByIcon();
    screen.unmount();
    app.show();
    expect(await promptedUrl()).toBe(first);
    system[arrival](url);
    await sees('Live');
    expect(phone.link).toBeNull();
  },
);

test('it finishes from the link that starts the app, and says so when that link is stale', async () => {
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

test('the link of another attempt is refused, and the right one still works', async () => {
  const { inOpenWindow } = launch();
  app.show();
  const url = await linkFrom(await promptedUrl());
  inOpenWindow(url.replace('state=', 'state=other'));
  await sees('That sign-in has expired. Sign in again.');
  inOpenWindow(url);
  await sees('Live');
});

test('work is saved and sent after signing out and in again', async () => {
  const { serial } = await app.ask('meterIn', 'assigned', 'colleague');
  await app.rememberSignIn('colleague');
  await app.session.resume();
  await app.session.signOut();
  await app.openAs('colleague');
  await tapText(serial);
  // The stand-ins remember the first sign-in's listeners, which would keep its storage alive.
  jest.clearAllMocks();
  await collectGarbage();
  await tap('Start');
  await waitFor(async () =>
    expect((await app.ask('call', 'staff', 'get', `/meters/${serial}`)).status).toBe('in_progress'),
  );
});
