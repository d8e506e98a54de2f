import fs from 'node:fs';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { appOnPhone, sees, tab, tap, tapText } from '@/testing/app-on-phone';
import { phone } from '@/testing/native-modules';
import { Paths } from '@/testing/native-storage';

const app = appOnPhone();

test('an install and its original go through the phone’s own form, and no plain copy is written', async () => {
  const serial = app.serials.in_progress;
  const meter = () => app.ask('call', 'staff', 'get', `/meters/${serial}`);
  phone.picture = Buffer.from(await app.ask('photo'), 'base64');
  await app.openAs('installer');
  await tapText(serial);
  await tap('Complete installation');
  const typed = {
    'Serial on the meter': serial,
    'Initial reading': '7',
    'Seal number': 'S-1',
    'Customer account number': (await meter()).customer.accountNo,
  };
  for (const [label, text] of Object.entries(typed)) fireEvent.changeText(await screen.findByLabelText(label), text);
  await tap('Add photo');
  await tap('Take photo');
  await sees('Photos · 1 of 3');
  await tap('Submit installation');

  const finished = () => app.workspace().queue.store.getState().finished;
  await waitFor(() =>
    expect(finished().map(({ outcome, upload }) => [outcome, upload])).toEqual([['sent', undefined]]),
  );
  expect((await meter()).installations).toMatchObject([{ reading: 7, awaitedPhotos: [] }]);
  expect(fs.readdirSync(Paths.cache, { recursive: true }).sort()).toEqual(['Camera', 'ImageManipulator']);
  await tap('Back');
  tab('Profile');
  await tapText('Outbox');
  await tapText(`Installation · ${serial}`);
  await sees('S-1');
});
