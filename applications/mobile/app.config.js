const { version } = require('./package.json');
const { palettes } = require('./src/shared/theme/palettes');

const APP_ID = 'app.drugdirectory';
const ARABIC_NAME = 'دليل الأدوية';
const GOOGLE_MAPS_API_KEY = process.env.GOOGLE_MAPS_API_KEY;

const PERMISSION_TEXTS = {
  en: {
    NSCameraUsageDescription: 'The camera takes the photo of a prescription or a CV that you add to a post.',
    NSPhotoLibraryUsageDescription: 'You choose the photo of a prescription or a CV that you add to a post.',
    NSLocationWhenInUseUsageDescription: 'Your location marks the place of a facility that you add.',
  },
  ar: {
    NSCameraUsageDescription: 'تُستخدم الكاميرا لتصوير الوصفة أو السيرة الذاتية التي ترفقها بمنشورك.',
    NSPhotoLibraryUsageDescription: 'تختار من صورك الوصفة أو السيرة الذاتية التي ترفقها بمنشورك.',
    NSLocationWhenInUseUsageDescription: 'يُستخدم موقعك لتحديد مكان المنشأة التي تضيفها.',
  },
};

module.exports = {
  name: 'Drug Directory',
  slug: 'drug-directory',
  scheme: 'drugdirectory',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  locales: {
    en: { ios: PERMISSION_TEXTS.en },
    ar: { ios: { ...PERMISSION_TEXTS.ar, CFBundleDisplayName: ARABIC_NAME }, android: { app_name: ARABIC_NAME } },
  },
  extra: { hasGoogleMapsKey: Boolean(GOOGLE_MAPS_API_KEY) },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: { ...PERMISSION_TEXTS.en, NSAppTransportSecurity: { NSAllowsLocalNetworking: true } },
  },
  android: {
    package: APP_ID,
    // A backup would carry paid data off the device, and could bring back a cursor without its rows.
    allowBackup: false,
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW', 'android.permission.VIBRATE'],
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: palettes.light.header },
  },
  web: { output: 'single', favicon: './assets/icon.png', themeColor: palettes.light.header },
  plugins: [
    'expo-router',
    'expo-font',
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    'expo-sqlite',
    ['expo-image-picker', { microphonePermission: false }],
    [
      'expo-location',
      { locationAlwaysPermission: false, locationAlwaysAndWhenInUsePermission: false, motionUsagePermission: false },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_API_KEY }],
    ['expo-localization', { supportedLocales: ['ar', 'en'] }],
    [
      'expo-splash-screen',
      {
        image: './assets/mark.png',
        imageWidth: 220,
        backgroundColor: palettes.light.header,
        dark: { backgroundColor: palettes.dark.header },
      },
    ],
  ],
};
