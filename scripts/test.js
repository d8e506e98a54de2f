// Runs every suite, or those named: npm test -- lint unit
import { spawnSync } from 'node:child_process';
import { findPostgres, GET_POSTGRES } from '#testing/cluster.js';
import { findChromium, GET_CHROMIUM } from '../acceptance/chromium.js';

// Without PostgreSQL the unit suite still runs, on the embedded database alone.
const SUITES = {
  lint: { command: 'eslint .' },
  unit: { command: 'vitest run', lacks: !findPostgres() && GET_POSTGRES, runsAnyway: true },
  phone: { command: 'npm test -w frontend' },
  browser: { command: 'playwright test', lacks: !findChromium() && GET_CHROMIUM },
  bundles: { command: 'npm run export -w frontend' },
  package: { command: 'node scripts/check-package.js' },
};

function runSuite(name) {
  const { command, lacks, runsAnyway } = SUITES[name];
  console.log(`\n== ${name}: ${command}`);
  if (lacks) console.log(lacks);
  if ((!lacks || runsAnyway) && spawnSync(command, { shell: true, stdio: 'inherit' }).status !== 0)
    return { name, failed: true, verdict: 'FAILED' };
  if (!lacks) return { name, failed: false, verdict: 'passed' };
  const failed = process.env.CI === 'true';
  return { name, failed, verdict: `${failed ? 'FAILED' : runsAnyway ? 'partly run' : 'not run'}. ${lacks}` };
}

const named = process.argv.slice(2);
const unknown = named.find((name) => !Object.hasOwn(SUITES, name));
if (unknown) {
  console.error(`There is no suite “${unknown}”. Choose from: ${Object.keys(SUITES).join(', ')}.`);
  process.exit(2);
}

const results = (named.length ? named : Object.keys(SUITES)).map(runSuite);
console.log(['', ...results.map(({ name, verdict }) => `${name.padEnd(8)} ${verdict}`)].join('\n'));
process.exitCode = results.some(({ failed }) => failed) ? 1 : 0;
