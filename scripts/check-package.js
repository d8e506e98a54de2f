// Installs the product as an operator would, from the tarball and from the last commit, and runs it.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { caller } from '#testing/caller.js';
import { launch, listening } from '#testing/launch.js';
import { startRollout } from '#testing/rollout.js';

const root = fileURLToPath(new URL('..', import.meta.url));
const scratch = fs.mkdtempSync(path.join(os.tmpdir(), 'meter-tracker-package-'));
after(() => fs.rmSync(scratch, { recursive: true }));

const npm = (cwd, ...args) => execFileSync('npm', args, { cwd, encoding: 'utf8', stdio: ['ignore', 'pipe', 'pipe'] });
const filesUnder = (folder) => fs.readdirSync(folder, { recursive: true }).sort();

function install(source) {
  const cwd = fs.mkdtempSync(path.join(scratch, 'server-'));
  fs.writeFileSync(path.join(cwd, 'package.json'), '{}');
  npm(cwd, 'install', '--prefer-offline', '--no-audit', '--no-fund', source);
  const installed = filesUnder(path.join(cwd, 'node_modules'));
  const own = installed.filter((file) => /^meter-tracker\/(?!node_modules)/.test(file));
  assert.deepEqual(
    installed.filter((file) => /^(expo|react|react-native|vitest)$/.test(file)),
    [],
  );
  assert.deepEqual(
    own.filter((file) => /\.test\.js$|\/(testing|fixtures|frontend)$/.test(file)),
    [],
  );
  return { cwd, cli: path.join(cwd, 'node_modules/.bin/meter-tracker') };
}

async function checkBrowserApp(url) {
  const { get } = caller(url);
  const scripts = [...String(await get('/')).matchAll(/<script src="([^"]+)"/g)];
  const bundle = (await Promise.all(scripts.map(([, script]) => get(script)))).join('');
  const assets = bundle.match(/\/app\/assets\/[^"']+\.(ttf|png)/g);
  assert.ok(assets.length > 0);
  for (const asset of new Set(assets)) await get(asset);
}

async function checkCommands(t, place) {
  const [server, demo] = ['start', 'demo'].map((command) =>
    launch([command], { PORT: '0', XDG_CACHE_HOME: scratch }, place),
  );
  t.after(() => Promise.all([server.stop(), demo.stop()]));

  const backend = await listening(server);
  await checkBrowserApp(backend.url);
  assert.equal((await (await startRollout(backend)).meterIn('verified')).status, 'verified');

  const [demoUrl] = await demo.printed(/http:\/\/[\w.]+:\d+(?=\D)/);
  await checkBrowserApp(demoUrl);
  assert.equal((await caller(demoUrl).get('/settings')).demo, true);
}

test('the tarball runs the whole product, without Expo or tests', async (t) => {
  const tarball = npm(root, 'pack', '--pack-destination', scratch).trim().split('\n').at(-1);
  await checkCommands(t, install(path.join(scratch, tarball)));
});

const skip = !fs.existsSync(path.join(root, '.git')) && 'this is not a git checkout';
test('so does an install from a git URL', { skip }, (t) => checkCommands(t, install(`git+${pathToFileURL(root)}`)));
