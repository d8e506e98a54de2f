// Bundling for both phones catches an import that only a browser accepts.
const { execFileSync } = require('node:child_process');

const platforms = ['--platform', 'ios', '--platform', 'android'];
// Hermes's compiler is not built for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

execFileSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'export', ...platforms, ...bytecode, '--output-dir', 'dist/phones'],
  {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'inherit',
  },
);
