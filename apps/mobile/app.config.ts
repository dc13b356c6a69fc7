import type { ExpoConfig } from 'expo/config';
import firebase from './firebase-files.js';
import { version } from './package.json';
import brand from './src/theme/brand.json';

const appId = process.env.APP_ID ?? 'org.ngomanagement.app';
const mapKey = process.env.GOOGLE_MAPS_API_KEY;

const firebasePlugins: ExpoConfig['plugins'] = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
  [
    'expo-build-properties',
    { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
  ],
];

const config: ExpoConfig = {
  name: 'NGO Management',
  slug: 'ngo-management',
  scheme: 'ngo-management',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  android: {
    package: appId,
    // A backup would copy beneficiaries' records to Google.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: brand.indigo },
    googleServicesFile: firebase?.android,
  },
  ios: { bundleIdentifier: appId, supportsTablet: true, googleServicesFile: firebase?.ios },
  web: { output: 'single', favicon: './assets/icon.png', themeColor: brand.indigo },
  plugins: [
    ['expo-sqlite', { useSQLCipher: true }],
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 200, backgroundColor: brand.indigo },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your location marks where a household, community or session is. It is read only when you tap “Use my location”.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/mark.png', color: brand.indigo }],
    'expo-background-task',
    './no-device-transfer.js',
    '@react-native-community/datetimepicker',
    ['react-native-maps', { androidGoogleMapsApiKey: mapKey }],
    ...(firebase ? firebasePlugins : []),
  ],
  extra: { hasMapKey: Boolean(mapKey), hasCrashReports: Boolean(firebase) },
};

export default config;
