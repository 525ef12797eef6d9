import { spawnSync } from 'node:child_process';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APP_ID = 'org.example.landmarkidentifier';

// Gradle and Xcode bundle through `expo export:embed`; `expo run` may bundle ahead of them.
const isPhoneRelease =
  process.env.NODE_ENV === 'production' &&
  process.argv.some((word) => /^(export:embed|run|run:android|run:ios)$/.test(word));

if (isPhoneRelease) {
  const check = [require.resolve('tsx/cli'), 'scripts/phone/requireFullPack.ts'];
  const { status, stderr } = spawnSync(process.execPath, check, { cwd: __dirname });
  if (status !== 0) throw new Error(String(stderr).trim());
}

const config: ExpoConfig = {
  name: 'Landmark Identifier',
  slug: 'offline-landmark-identifier',
  scheme: 'landmarks',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#22313D' },
    // Android would otherwise copy saved places to the user's Google account.
    allowBackup: false,
    // Without it Android 12 and later deliver motion at 5 Hz.
    permissions: ['android.permission.HIGH_SAMPLING_RATE_SENSORS'],
    blockedPermissions: [
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.RECORD_AUDIO',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
    ],
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-asset',
    [
      'expo-camera',
      {
        cameraPermission: 'Shows the horizon behind the labels. Nothing is recorded.',
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Finds the landmarks around you. It stays on this device.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    ['expo-sensors', { motionPermission: 'Keeps the labels on the horizon as you turn.' }],
    '@maplibre/maplibre-react-native',
  ],
};

export default config;
