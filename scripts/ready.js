// Makes a checkout ready to run: installs and builds, each only when needed. It may import nothing installed.
import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const root = fileURLToPath(new URL('..', import.meta.url));
const readJson = (...parts) => JSON.parse(fs.readFileSync(path.join(root, ...parts)));

function isInstalled([folder, { version, optional, link }]) {
  if (!folder.includes('node_modules/') || optional) return true;
  return (
    fs.existsSync(path.join(root, folder, 'package.json')) &&
    (link || readJson(folder, 'package.json').version === version)
  );
}

// Progress goes to stderr, because `npm pack` prints its result on stdout.
function run(script, ...args) {
  const { status } = spawnSync(process.execPath, [script, ...args], { cwd: root, stdio: ['ignore', 2, 2] });
  if (status !== 0) process.exit(status ?? 1);
}

// `npm ci` runs this too, as `prepare`, and is asked only to install.
if (process.env.npm_command !== 'ci') {
  if (!Object.entries(readJson('package-lock.json').packages).every(isInstalled)) {
    console.error('Installing the dependencies…');
    // These override what an outer `--global`, `--dry-run` or `NODE_ENV=production` would pass down.
    run(
      process.env.npm_execpath,
      'ci',
      '--global=false',
      '--include=dev',
      '--prefer-offline',
      '--no-audit',
      '--no-fund',
    );
  }
  run('scripts/build-web.js');
}
