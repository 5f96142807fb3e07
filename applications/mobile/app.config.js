const { version } = require('./package.json');
const { palettes } = require('./src/shared/theme/palettes');

const APP_ID = 'app.drugdirectory';

module.exports = {
  name: 'Drug Directory',
  slug: 'drug-directory',
  scheme: 'drugdirectory',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: palettes.light.header },
  },
  web: { output: 'single', favicon: './assets/icon.png', themeColor: palettes.light.header },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-secure-store',
    'expo-sqlite',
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
