import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';
import { version } from './package.json';

const identifier = process.env.APP_ID ?? 'app.businessmanager.till';
const blue = '#0055CC';

const config: ExpoConfig = {
  name: 'Business Manager',
  slug: 'business-manager',
  scheme: 'business-manager',
  version,
  platforms: ['android', 'ios', 'web'],
  userInterfaceStyle: 'light',
  backgroundColor: '#EBEBEE',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: identifier, supportsTablet: true },
  android: {
    package: identifier,
    adaptiveIcon: { foregroundImage: './assets/icon-foreground.png', backgroundColor: blue },
    // A backup restored on a second phone would give two tills the same receipt numbers.
    allowBackup: false,
    // Files are picked and shared through the system's own dialogs, which need none of these.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { bundler: 'metro', output: 'single' },
  plugins: [
    [
      'expo-camera',
      {
        cameraPermission: 'Business Manager uses the camera to scan product barcodes.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    ['expo-notifications', { icon: './assets/icon-notification.png', color: blue }],
    '@react-native-community/datetimepicker',
  ],
  extra: { serverUrl: process.env.SERVER_URL ?? '' },
};

// expo-notifications asks for push, which only a paid Apple account may sign. The app's alerts are local.
export default withEntitlementsPlist(config, (withPlist) => {
  delete withPlist.modResults['aps-environment'];
  return withPlist;
});
