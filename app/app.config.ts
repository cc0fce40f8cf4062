import type { ExpoConfig } from 'expo/config';
import english from './locales/en.json';

const appId = process.env.APP_ID ?? 'org.example.ingredientscanner';
const apiUrl = process.env.EXPO_PUBLIC_API_URL;
// A passkey belongs to the server's domain, and iOS only offers it to an app that names that domain.
const passkeyDomains = apiUrl?.startsWith('https://') ? [`webcredentials:${new URL(apiUrl).hostname}`] : [];

const cameraPermission = english.ios.NSCameraUsageDescription;
const photosPermission = english.ios.NSPhotoLibraryUsageDescription;

const config: ExpoConfig = {
  name: 'Ingredient Scanner',
  slug: 'ingredient-scanner',
  version: '1.0.0',
  orientation: 'portrait',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: appId, supportsTablet: false, associatedDomains: passkeyDomains },
  android: {
    package: appId,
    // The store's key cannot leave the phone, so a restored backup could never be read.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/icon-foreground.png', backgroundColor: '#1b1330' },
    // Expo's template and modules ask for these, and the app uses none of them.
    blockedPermissions: [
      'ACCESS_WIFI_STATE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
    ].map((name) => `android.permission.${name}`),
  },
  web: { favicon: './assets/icon.png', output: 'single' },
  locales: { en: './locales/en.json', vi: './locales/vi.json' },
  plugins: [
    ['expo-camera', { cameraPermission, microphonePermission: false, recordAudioAndroid: false }],
    ['expo-image-picker', { cameraPermission, photosPermission, microphonePermission: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: ['en', 'vi'] }],
    '@react-native-community/datetimepicker',
    'expo-font',
    'expo-sqlite',
  ],
};

export default config;
