import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

/** The release build is the default. The development build installs beside it, and may reach Metro. */
const isDevelopment = process.env.APP_VARIANT === 'development';
const identifier = isDevelopment ? 'app.peritia.dev' : 'app.peritia';

const BLUE = '#206dc8';
const PAGE = '#f5f6fa';

const PERMISSION_TEXTS = {
  en: {
    NSCameraUsageDescription: 'Peritia uses the camera to photograph the asset that you are valuing.',
    NSPhotoLibraryUsageDescription: 'Peritia adds the photos that you choose to a valuation.',
  },
  es: {
    NSCameraUsageDescription: 'Peritia usa la cámara para fotografiar el bien que usted está valuando.',
    NSPhotoLibraryUsageDescription: 'Peritia agrega a un avalúo las fotos que usted elija.',
  },
};

const blockedPermissions = ['RECORD_AUDIO', ...(isDevelopment ? [] : ['INTERNET', 'SYSTEM_ALERT_WINDOW'])];

const config: ExpoConfig = {
  name: isDevelopment ? 'Peritia Dev' : 'Peritia',
  slug: 'peritia',
  version,
  orientation: 'default',
  userInterfaceStyle: 'light',
  backgroundColor: PAGE,
  primaryColor: BLUE,
  icon: './assets/icon.png',
  locales: { en: { ios: PERMISSION_TEXTS.en }, es: { ios: PERMISSION_TEXTS.es } },
  ios: {
    bundleIdentifier: identifier,
    buildNumber: '1',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      CFBundleLocalizations: Object.keys(PERMISSION_TEXTS),
      // Settings belong in the same device backup as the valuations.
      RCTAsyncStorageExcludeFromBackup: false,
    },
  },
  android: {
    package: identifier,
    versionCode: 1,
    allowBackup: false,
    blockedPermissions: blockedPermissions.map((name) => `android.permission.${name}`),
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BLUE,
    },
  },
  web: { name: 'Peritia', favicon: './assets/favicon.png' },
  experiments: { reactCompiler: true },
  plugins: [
    'expo-localization',
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 160, backgroundColor: PAGE }],
    [
      'expo-image-picker',
      {
        cameraPermission: PERMISSION_TEXTS.en.NSCameraUsageDescription,
        photosPermission: PERMISSION_TEXTS.en.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
  ],
};

export default config;
