import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';

const root = path.dirname(import.meta.dirname);
const output = path.join(root, 'dist/web');
const stamp = path.join(root, 'dist/web.sha256');
const SOURCES = [
  'rules',
  ...['app', 'assets', 'components', 'public', 'services', 'stores', 'styles'].map((name) => `frontend/${name}`),
];
const SETTINGS = [
  'package-lock.json',
  'scripts/build-web.js',
  'scripts/subset-fonts.js',
  ...['index.js', 'app.config.js', 'babel.config.js', 'metro.config.js'].map((name) => `frontend/${name}`),
];

const filesIn = (folder) =>
  fs
    .readdirSync(folder, { recursive: true })
    .map((name) => path.join(folder, name))
    .filter((file) => fs.statSync(file).isFile())
    .sort();

const sources = SOURCES.flatMap((folder) => filesIn(path.join(root, folder))).filter(
  (file) => !file.endsWith('.test.js'),
);

function fingerprint() {
  const hash = createHash('sha256');
  for (const file of [...sources, ...SETTINGS.map((name) => path.join(root, name))]) hash.update(fs.readFileSync(file));
  return hash.digest('hex');
}

async function build(folder) {
  const { subsetFonts } = await import('./subset-fonts.js');
  const fonts = path.join(root, 'frontend/dist/fonts');
  const code = sources.filter((file) => file.endsWith('.js')).map((file) => fs.readFileSync(file, 'utf8'));
  await subsetFonts(code.join('\n'), fonts);

  const expo = createRequire(import.meta.url).resolve('expo/bin/cli');
  execFileSync(process.execPath, [expo, 'export', '--platform', 'web', '--output-dir', folder], {
    cwd: path.join(root, 'frontend'),
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      NODE_ENV: 'production',
      SUBSET_FONTS: fonts,
    },
    // Standard output may be carrying npm's own answer, as it does for `npm pack`.
    stdio: ['ignore', process.stderr, process.stderr],
  });

  // The service worker lets a browser open the app with no signal. It keeps the app's files, never its data.
  const { generateSW } = await import('workbox-build');
  await generateSW({
    swDest: path.join(folder, 'offline.js'),
    globDirectory: folder,
    globPatterns: ['**/*.{html,js,css,ttf,png,ico}'],
    globIgnores: [],
    // These have a hash in their name, so the worker takes the copies that the page has just fetched.
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    maximumFileSizeToCacheInBytes: 2 ** 24,
    navigateFallback: 'index.html',
    inlineWorkboxRuntime: true,
    sourcemap: false,
    clientsClaim: true,
  });

  for (const file of filesIn(folder).filter((name) => /\.(html|js|css|ttf|ico)$/.test(name))) {
    const bytes = fs.readFileSync(file);
    fs.writeFileSync(`${file}.gz`, gzipSync(bytes, { level: 9 }));
    fs.writeFileSync(`${file}.br`, brotliCompressSync(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 10 } }));
  }
}

const wanted = fingerprint();
if (!fs.existsSync(stamp) || !fs.existsSync(output) || fs.readFileSync(stamp, 'utf8') !== wanted) {
  console.error('Building the browser app…');
  // Expo writes only inside its own project. A running server keeps the old build until the new one is whole.
  const unfinished = path.join(root, 'frontend/dist/web');
  await build(unfinished);
  fs.rmSync(output, { recursive: true, force: true });
  fs.mkdirSync(path.dirname(output), { recursive: true });
  fs.renameSync(unfinished, output);
  fs.writeFileSync(stamp, wanted);
}
