// The native views and pickers, each driven as its library's source says that it behaves.
import fs from 'node:fs';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { format } from 'date-fns/format';
import Constants from 'expo-constants';
import { shareAsync } from 'expo-sharing';
import { DeviceEventEmitter, KeyboardAvoidingView, Linking, Modal, Platform, ScrollView } from 'react-native';
import { Icon } from '@/components/ui';
import { appOnPhone, sees, tab, tap, tapText } from '@/testing/app-on-phone';
import { phone } from '@/testing/native-modules';
import { Paths } from '@/testing/native-storage';

const app = appOnPhone();
const meterOf = (serial) => app.ask('call', 'staff', 'get', `/meters/${serial}`);
const plainPictures = () => fs.readdirSync(Paths.cache, { recursive: true }).filter((name) => name.endsWith('.jpg'));
const onlyOn = (platform) => (Platform.OS === platform ? test : () => {});

async function openCamera() {
  await app.openAs('installer');
  await tapText(app.serials.in_progress);
  await tap('Complete installation');
  await tap('Add photo');
}

test('a photo leaves no plain copy and no bitmap, whether it is kept or fails', async () => {
  phone.picture = Buffer.from(await app.ask('photo'), 'base64');
  phone.manipulator = 'out of memory';
  await openCamera();
  expect((await screen.findByTestId('camera')).props.pictureSize).toBe(Platform.select({ android: '2048x1536' }));
  await tap('Take photo');
  await sees('Out of memory');
  expect([plainPictures(), phone.bitmaps.size]).toEqual([[], 0]);
  phone.manipulator = 'working';
  await tap('Take photo');
  await sees('Photos · 1 of 3');
  expect([plainPictures(), phone.bitmaps.size]).toEqual([[], 0]);
  const { queue } = app.workspace();
  const [path] = queue.store.getState().drafts[app.serials.in_progress].photos;
  expect(phone.picture.equals(await queue.readPhoto(path))).toBe(true);
});

test.each(['broken', 'held by another app'])('a camera that is %s says so, and can be tried again', async (state) => {
  phone.camera = state;
  await openCamera();
  await sees(/^The camera did not start/);
  phone.camera = 'working';
  await tap('Try the camera again');
  expect(await screen.findByRole('button', { name: 'Take photo', disabled: false })).toBeOnTheScreen();
});

test('the map follows a live change, and a pin opens its meter', async () => {
  Constants.expoConfig.extra.mapKeys = { [Platform.OS]: true };
  await app.openAs('colleague');
  tab('Map');
  const { serial, version } = await app.ask('meterIn', 'assigned', 'colleague');
  await screen.findByLabelText(`${serial}, Assigned`);
  await app.ask('call', 'colleague', 'post', `/meters/${serial}/transitions`, {
    to: 'in_progress',
    expectedVersion: version,
  });
  const pin = await screen.findByLabelText(`${serial}, In progress`);
  expect(screen.UNSAFE_getAllByType('Marker')).toHaveLength(1);
  fireEvent(screen.UNSAFE_getByType('MapView'), 'panDrag');
  await tap('Show all');
  fireEvent.press(pin);
  await screen.findByRole('heading', { name: serial });

  Linking.openURL.mockRejectedValueOnce(new Error('No activity found'));
  await tap('Open in a maps app');
  await sees('No app on this device can open the place 6.6018, 3.3515.');
});

test('the company’s map names its installers, and marks trouble by more than colour', async () => {
  Constants.expoConfig.extra.mapKeys = { [Platform.OS]: true };
  async function placed(status, lat) {
    const { serial, customer } = await app.ask('meterIn', status, 'installer');
    return app.ask('call', 'supervisor', 'put', `/meters/${serial}/customer`, { ...customer, lat });
  }
  const [failed, rejected] = [await placed('failed', 6.603), await placed('rejected', 6.604)];
  await app.openAs('supervisor');
  tab('Map');
  const mark = async (label) => within(await screen.findByLabelText(label));
  const signOf = async (label) => (await mark(label)).UNSAFE_getByType(Icon).props.name;
  expect(await signOf(`${failed.serial}, Failed`)).toBe('alert');
  expect(await signOf(`${rejected.serial}, Rejected`)).toBe('close');
  expect(await signOf(/jobs, 1 failed or rejected$/)).toBe('warning');

  fireEvent.press((await mark('Ife Fitter, last known position')).getByText(/^Ife F · \d+ min$/));
  expect(await screen.findByRole('heading', { name: 'Track record' })).toBeOnTheScreen();
});

test('today can be picked as the planned date, and with no map key the pin can be put where you stand', async () => {
  const serial = app.serials.allocated;
  await app.openAs('supervisor');
  await tapText(serial);
  fireEvent.changeText(await screen.findByLabelText('Latitude'), '5');
  await tap('Planned date');
  if (Platform.OS === 'ios') {
    const turnMonth = (date) => fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'change', { type: 'set' }, date);
    turnMonth(new Date(2031, 1, 6));
    await sees('Choose a date');
    await tap('Planned date');
    await tap('Planned date');
    await tap('Use this date');
  } else {
    fireEvent.changeText(screen.getByLabelText('Note for the installer'), 'A redraw');
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    const [{ onChange, value }] = DateTimePickerAndroid.open.mock.lastCall;
    act(() => onChange({ type: 'set' }, value));
  }
  await tap('Use my position');
  await screen.findByDisplayValue('6.6018');
  await tap('Save details');
  await screen.findByRole('button', { name: 'Assign' });
  expect(await meterOf(serial)).toMatchObject({
    plannedDate: format(new Date(), 'yyyy-MM-dd'),
    customer: { lat: 6.6018 },
  });
});

test('an export is shared as a file, and its button comes back even if the share sheet never answers', async () => {
  await app.openAs('supervisor');
  tab('Installers');
  await tapText('Ife Fitter');
  await tap('Export 14 days as .xlsx');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  expect(fs.readFileSync(shareAsync.mock.lastCall[0], 'latin1')).toMatch(/^PK/);
  expect(await screen.findByRole('button', { name: /^Export/, disabled: false })).toBeOnTheScreen();
});

test('a list keeps its position the same way wherever it is scrolled', async () => {
  await app.openAs('supervisor');
  await sees(app.serials.allocated);
  const list = () => screen.UNSAFE_getAllByType(ScrollView).find(({ props }) => props.testID === 'list');
  const atTop = list().props.maintainVisibleContentPosition;
  const size = { width: 400, height: 900 };
  fireEvent.scroll(list(), {
    nativeEvent: { contentOffset: { x: 0, y: 80 }, contentSize: size, layoutMeasurement: size },
  });
  expect([Boolean(atTop), list().props.maintainVisibleContentPosition]).toEqual([true, atTop]);
});

onlyOn('android')('a footer comes down again when the keyboard closes', async () => {
  await app.openAs('supervisor');
  const frame = () => screen.UNSAFE_getByType(KeyboardAvoidingView).findByType('View');
  await act(() => frame().props.onLayout({ persist() {}, nativeEvent: { layout: { y: 0, height: 900 } } }));
  async function paddingAfter(event, screenY) {
    await act(async () => DeviceEventEmitter.emit(event, { endCoordinates: { screenY } }));
    return frame().props.style.flat().at(-1).paddingBottom;
  }
  // Closed, it is reported at the height of the window less the system's bars.
  expect([await paddingAfter('keyboardDidShow', 600), await paddingAfter('keyboardDidHide', 828)]).toEqual([300, 0]);
});

onlyOn('ios')('a sheet is not presented in the commit that dismisses another', async () => {
  await app.openAs('staff');
  tab('Companies');
  await tap('Users');
  await tapText('Jide Joiner');
  await tap('Disable account');
  expect(screen.UNSAFE_getAllByType(Modal).map(({ props }) => props.visible)).toEqual([false]);
  await sees('Disable Jide Joiner?');
});
