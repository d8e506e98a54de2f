const PAGE = '#0B0F19';
const CAMERA_USE = 'Meter Tracker photographs installed meters and reads their serials.';
const LOCATION_USE = 'Meter Tracker records where a meter is installed.';

function configFor({
  API_URL = 'https://meters.example',
  APP_ID = 'org.example.metertracker',
  APP_VARIANT,
  ANDROID_MAPS_KEY,
  IOS_MAPS_KEY,
}) {
  const development = APP_VARIANT === 'development';
  if (!development && !API_URL.startsWith('https://')) {
    throw new Error('API_URL must be https. Only APP_VARIANT=development may use http.');
  }

  return {
    name: 'Meter Tracker',
    slug: 'meter-tracker',
    version: '0.1.0',
    scheme: 'metertracker',
    icon: './assets/icon.png',
    orientation: 'portrait',
    userInterfaceStyle: 'dark',
    backgroundColor: PAGE,
    ios: {
      bundleIdentifier: APP_ID,
      supportsTablet: true,
      infoPlist: {
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: development, NSAllowsLocalNetworking: development },
      },
    },
    android: {
      package: APP_ID,
      allowBackup: false,
      adaptiveIcon: { foregroundImage: './assets/icon.png', backgroundColor: PAGE },
      // The template and the libraries' own manifests would add these.
      blockedPermissions: [
        'RECORD_AUDIO',
        'READ_EXTERNAL_STORAGE',
        'WRITE_EXTERNAL_STORAGE',
        'SYSTEM_ALERT_WINDOW',
        'USE_BIOMETRIC',
        'USE_FINGERPRINT',
      ].map((name) => `android.permission.${name}`),
    },
    web: { output: 'single', favicon: './assets/icon.png' },
    experiments: { reactCompiler: true, baseUrl: '/app' },
    extra: {
      apiUrl: API_URL.replace(/\/+$/, ''),
      mapKeys: { android: Boolean(ANDROID_MAPS_KEY), ios: Boolean(IOS_MAPS_KEY) },
    },
    plugins: [
      // First, because a plugin's changes are made after those of the plugins that follow it.
      './plugins/signing',
      ['expo-notifications', { icon: './assets/notification-icon.png', color: '#10B981' }],
      'expo-background-task',
      // Text recognition needs iOS 15.5.
      ['expo-build-properties', { ios: { deploymentTarget: '15.5' }, android: { usesCleartextTraffic: development } }],
      ['expo-camera', { cameraPermission: CAMERA_USE, microphonePermission: false, recordAudioAndroid: false }],
      [
        'expo-location',
        {
          locationWhenInUsePermission: LOCATION_USE,
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          motionUsagePermission: false,
        },
      ],
      ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
      ['react-native-maps', { androidGoogleMapsApiKey: ANDROID_MAPS_KEY, iosGoogleMapsApiKey: IOS_MAPS_KEY }],
      '@react-native-community/datetimepicker',
      './plugins/out-of-backups',
    ],
  };
}

module.exports = () => configFor(process.env);
