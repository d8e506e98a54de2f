import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { Platform } from 'react-native';
import appConfig from '../app.config';
import { excludeDocuments } from '../plugins/out-of-backups';
import { signWithOwnKey } from '../plugins/signing';

const expoFile = (name) => path.join(path.dirname(require.resolve('expo/package.json')), name);

const templateFile = (name) => String(execFileSync('tar', ['-xzOf', expoFile('template.tgz'), `package/${name}`]));

function introspect(env) {
  const options = {
    cwd: path.dirname(__dirname),
    env: { PATH: process.env.PATH, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    stdio: 'pipe',
  };
  return JSON.parse(
    execFileSync(process.execPath, [expoFile('bin/cli'), 'config', '--type', 'introspect', '--json'], options),
  )._internal.modResults;
}

const CHECKS = {
  android({
    android: {
      manifest: { manifest },
    },
  }) {
    const asked = manifest['uses-permission']
      .map(({ $ }) => $)
      .filter((permission) => permission['tools:node'] !== 'remove');
    // The last two are granted without asking. The notification library's own manifest adds its permission.
    expect(asked.map((permission) => permission['android:name'].replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'INTERNET',
      'VIBRATE',
    ]);
    expect(manifest.application[0].$).toMatchObject({
      'android:usesCleartextTraffic': 'false',
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/no_backup',
    });
    const gradle = signWithOwnKey(signWithOwnKey(templateFile('android/app/build.gradle')));
    expect(
      gradle.match(/signingConfig signingConfigs\.\w+|ANDROID_KEY_ALIAS/g).map((line) => line.split('.').pop()),
    ).toEqual(['ANDROID_KEY_ALIAS', 'debug', 'release']);
  },

  ios({ ios: { infoPlist, entitlements } }) {
    expect(entitlements).toEqual({});
    expect(
      Object.keys(infoPlist)
        .filter((key) => key.endsWith('UsageDescription'))
        .sort(),
    ).toEqual(['NSCameraUsageDescription', 'NSLocationWhenInUseUsageDescription']);
    expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: false });
    expect(infoPlist.UIBackgroundModes).toContain('processing');
    expect(infoPlist.UIBackgroundModes).not.toContain('remote-notification');
    const appDelegate = templateFile('ios/HelloWorld/AppDelegate.swift');
    expect(excludeDocuments(excludeDocuments(appDelegate)).match(/isExcludedFromBackup = true/g)).toHaveLength(1);
  },
};

test('a release build allows no cleartext, asks only for what it needs, and stays out of backups', () => {
  CHECKS[Platform.OS](introspect({ API_URL: 'https://meters.example' }));
});

test('a release build refuses a server address without TLS', () => {
  jest.replaceProperty(process, 'env', { API_URL: 'http://meters.example' });
  expect(appConfig).toThrow('API_URL must be https');
  jest.restoreAllMocks();
});
