import TextRecognition from '@react-native-ml-kit/text-recognition';
import { fireEvent, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { NativeModules, Platform } from 'react-native';
import { appOnPhone, sees, tab, tap, tapText } from '@/testing/app-on-phone';

const app = appOnPhone();
const tabNames = () => screen.getAllByRole('tab').map(({ props }) => props.accessibilityLabel.split(',')[0]);

test('the sign-in screen', async () => {
  await app.session.resume();
  app.show();
  expect(await screen.findByRole('button', { name: 'Sign in', disabled: false })).toBeOnTheScreen();
});

test('the staff screens', async () => {
  await app.openAs('staff');
  expect(tabNames()).toEqual(['Dashboard', 'Meters', 'Companies', 'Notifications', 'Profile']);
  await tapText(app.serials.installed);
  await sees('Pending verification');
  await sees(/This build has no map key/);
  await tap('Reject');
  await sees('Reason');
  await tap('Close');
  await tap('Back');

  tab('Meters');
  fireEvent.press(await screen.findByRole('checkbox', { name: `Select ${app.serials.registered}` }));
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
  await app.openAs('supervisor');
  expect(tabNames()).toEqual(['Stock', 'Installers', 'Map', 'Notifications', 'Profile']);
  await tapText(app.serials.allocated);
  expect(await screen.findByDisplayValue('Chidinma Obiorah')).toBeOnTheScreen();
  fireEvent.press(screen.UNSAFE_getByType('MapView'), {
    nativeEvent: { coordinate: { latitude: 6.5, longitude: 3.25 } },
  });
  expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('6.5');
  await tap('Save details');
  await screen.findByRole('button', { name: 'Assign' });
  await tap('Back');

  tab('Map');
  expect(await screen.findByLabelText('3 jobs, 1 failed or rejected')).toBeOnTheScreen();
  expect(screen.getByLabelText(`${app.serials.allocated}, Not assigned`)).toBeOnTheScreen();

  tab('Installers');
  await tapText('Ife Fitter');
  for (const section of ['Needs action', 'Meters held', 'Where', 'Track record', 'Evidence flags', 'Activity'])
    await sees(section);
  expect(screen.getByTestId(`stop-${app.serials.failed}`)).toHaveTextContent(/Customer absent/);
  await tap('Hand over');
  await sees('Jide Joiner');
  await tap('Close');
  await tap('Failed: 1');
  await sees(app.serials.failed);
  await tap('Back');
  await tap('All activity');
  await sees('Customer absent');
});

test('the installer’s screens, with the serial read from the meter’s face', async () => {
  NativeModules.TextRecognition = {};
  const printed = app.serials.in_progress.replace(/^(\d\d)(\d{4})/, '$1 $2 ');
  TextRecognition.recognize.mockResolvedValue({
    blocks: [{ lines: ['230V 5(80)A 50Hz', printed].map((text) => ({ text })) }],
  });
  await app.openAs('installer');
  expect(tabNames()).toEqual(['Jobs', 'Map', 'Notifications', 'Profile']);

  await tapText(app.serials.in_progress);
  await tap('Report failure');
  await sees('Send report');
  await tap('Close');
  await tap('Complete installation');
  await tap('Read the serial with the camera');
  await tap('Take photo');
  expect(await screen.findByDisplayValue(app.serials.in_progress)).toBeOnTheScreen();
  await sees('GPS fix ±7 m');
  await tap('Back');
  await tap('Back');

  tab('Map');
  await sees('6.60180, 3.35150');
  tab(/Notifications/);
  await sees(/^Your supervisor: meter assigned to you, 14 Lantern Close/);
  tab('Profile');
  await tapText('Outbox');
  await sees('Nothing is waiting to be sent');
});
