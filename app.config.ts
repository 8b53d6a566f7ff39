import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withAndroidStyles,
  withMainActivity,
  type ConfigPlugin,
} from 'expo/config-plugins';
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

const ACTIVITY_ADDITIONS = [
  {
    // Android repeats the launching intent when it rebuilds the activity or starts it from recents.
    tag: 'forget-opened-file',
    anchor: /super\.onCreate\(/,
    newSrc: `    val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isFromRecents) intent.setData(null)`,
  },
  {
    // React Native drops an intent that comes before JavaScript runs, as when Android had killed the app.
    tag: 'keep-opened-file',
    anchor: /override fun onCreate\(/,
    newSrc: `  override fun onNewIntent(intent: android.content.Intent) {
    setIntent(intent)
    super.onNewIntent(intent)
  }`,
  },
];

/** Makes `Linking.getInitialURL` name a file once for each tap on it. JavaScript cannot see an intent's flags. */
const withOpenedFiles: ConfigPlugin = (base) =>
  withMainActivity(base, (mod) => {
    for (const addition of ACTIVITY_ADDITIONS) {
      const src = mod.modResults.contents;
      mod.modResults.contents = CodeGenerator.mergeContents({
        ...addition,
        src,
        offset: 0,
        comment: '//',
      }).contents;
    }
    return mod;
  });

/** A Bluetooth scanner that wakes or sleeps changes `navigation`, for which Android would start the screens anew. */
const withScanners: ConfigPlugin = (base) =>
  withAndroidManifest(base, (mod) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults).$;
    const handled = new Set(activity['android:configChanges']!.split('|')).add('navigation');
    activity['android:configChanges'] = [...handled].join('|');
    return mod;
  });

/** Android paints its date picker and text handles in the theme's accent, which `primaryColor` does not set. */
const withAccent: ConfigPlugin = (base) =>
  withAndroidStyles(base, (mod) => {
    mod.modResults = AndroidConfig.Styles.assignStylesValue(mod.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'colorAccent',
      value: '@color/colorPrimary',
    });
    return mod;
  });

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
    buildNumber: '2',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      CFBundleLocalizations: Object.keys(PERMISSION_TEXTS),
      // Settings belong in the same device backup as the valuations.
      RCTAsyncStorageExcludeFromBackup: false,
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: 'JSON',
          CFBundleTypeRole: 'Viewer',
          LSHandlerRank: 'Alternate',
          LSItemContentTypes: ['public.json'],
        },
      ],
      // iOS then hands over a copy. Linking passes an address as text, which loses the leave to read an original.
      LSSupportsOpeningDocumentsInPlace: false,
    },
  },
  android: {
    package: identifier,
    versionCode: 2,
    allowBackup: false,
    blockedPermissions: blockedPermissions.map((name) => `android.permission.${name}`),
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT'],
        // Mail and chat apps often give an attachment the general type.
        data: ['application/json', 'application/octet-stream'].map((mimeType) => ({
          scheme: 'content',
          mimeType,
        })),
      },
    ],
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

export default withAccent(withScanners(withOpenedFiles(config)));
