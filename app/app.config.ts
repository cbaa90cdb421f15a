import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const IDENTIFIER = 'app.lorito.translator';
const BACKGROUND = { light: '#F8F9FA', dark: '#151718', icon: '#FFF3E6' };

/** What iOS shows when it asks. Android words its own dialogs. */
const PERMISSION_TEXTS = {
  en: {
    NSCameraUsageDescription:
      'Lorito uses the camera to photograph the signs, menus and labels you want translated.',
    NSMicrophoneUsageDescription:
      'Lorito listens after you tap a microphone button, to translate what is said.',
    NSPhotoLibraryUsageDescription: 'Lorito reads only the photo you choose, to translate the text in it.',
    NSSpeechRecognitionUsageDescription: 'Lorito turns speech into text so that it can be translated.',
  },
  es: {
    NSCameraUsageDescription:
      'Lorito usa la cámara para fotografiar los letreros, menús y etiquetas que quieras traducir.',
    NSMicrophoneUsageDescription:
      'Lorito escucha cuando tocas un botón de micrófono, para traducir lo que se dice.',
    NSPhotoLibraryUsageDescription: 'Lorito solo lee la foto que elijas, para traducir su texto.',
    NSSpeechRecognitionUsageDescription: 'Lorito convierte la voz en texto para poder traducirla.',
  },
};

const profile = process.env.EAS_BUILD_PROFILE ?? 'development';
if (profile !== 'development' && !process.env.EXPO_PUBLIC_BACKEND_URL?.startsWith('https://')) {
  throw new Error(`The ${profile} build needs EXPO_PUBLIC_BACKEND_URL, an https:// address.`);
}

const config: ExpoConfig = {
  name: 'Lorito',
  description: 'An English–Spanish translator: type, speak or photograph, and hear the answer.',
  slug: 'lorito',
  scheme: 'lorito',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: { ios: PERMISSION_TEXTS.en }, es: { ios: PERMISSION_TEXTS.es } },
  ios: {
    bundleIdentifier: IDENTIFIER,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      ...PERMISSION_TEXTS.en,
      // Plain HTTP only on the local network, where a development build finds its bundle and its backend.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: IDENTIFIER,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BACKGROUND.icon,
    },
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    ['expo-camera', { barcodeScannerEnabled: false }],
    'expo-image-picker',
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    'expo-speech-recognition',
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 200,
        backgroundColor: BACKGROUND.light,
        dark: { backgroundColor: BACKGROUND.dark },
      },
    ],
    './plugins/withFewestPermissions.ts',
    './plugins/withoutCloudBackup.ts',
  ],
};

export default config;
