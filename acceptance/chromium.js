import fs from 'node:fs';
import path from 'node:path';

export const GET_CHROMIUM =
  'Chromium was not found. Install it (apt-get install chromium), or set CHROMIUM to its path.';

const onPath = (name) => process.env.PATH.split(path.delimiter).map((folder) => path.join(folder, name));

export const findChromium = () =>
  [process.env.CHROMIUM, ...['chromium', 'chromium-browser', 'google-chrome'].flatMap(onPath)].find(
    (file) => file && fs.existsSync(file),
  );

export const launchOptions = (flags = []) => ({
  executablePath: findChromium(),
  args: ['--use-fake-device-for-media-stream', ...flags],
});
