import { withAppDelegate } from 'expo/config-plugins.js';

// What a passer-by can see (the home-screen label, the browser tab, permission prompts) says nothing of naturism.
const name = process.env.NEUTRAL_NAME ?? 'Sunward';
const applicationId = process.env.APPLICATION_ID ?? 'app.sunward';
const googleMapsKey = process.env.GOOGLE_MAPS_API_KEY;

const cameraPermission = 'The camera takes your profile photo and the pictures you choose to share.';
const microphonePermission = 'The microphone records the sound of the clips you choose to share.';

// Libraries ask for these. The system's picker needs none, and a rough position is enough.
const UNUSED_PERMISSIONS = [
  'ACCESS_FINE_LOCATION',
  'ACCESS_WIFI_STATE',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
];

const LAUNCH = /^ *let delegate = ReactNativeDelegate\(\)$/m;
const EXCLUDE_DOCUMENTS = `    var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var notBackedUp = URLResourceValues()
    notBackedUp.isExcludedFromBackup = true
    try? documents.setResourceValues(notBackedUp)
`;

/** Photos that wait to be sent are in the documents folder, which iOS would copy to iCloud. Expo has no switch for it. */
const withoutDocumentsBackup = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (!LAUNCH.test(contents)) throw new Error('The AppDelegate has changed, and its documents would be backed up.');
    if (!contents.includes(EXCLUDE_DOCUMENTS))
      mod.modResults.contents = contents.replace(LAUNCH, `${EXCLUDE_DOCUMENTS}\n$&`);
    return mod;
  });

export default {
  name,
  slug: 'sunward',
  scheme: 'sunward',
  version: '0.1.0',
  icon: './assets/icon.png',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: applicationId,
    supportsTablet: true,
    usesAppleSignIn: true,
    infoPlist: { NSLocationDefaultAccuracyReduced: true },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: applicationId,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: '#FFFFFF' },
    allowBackup: false,
    blockedPermissions: UNUSED_PERMISSIONS.map((permission) => `android.permission.${permission}`),
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  experiments: { baseUrl: '/app' },
  extra: { hasMapKey: Boolean(googleMapsKey) },
  plugins: [
    'expo-apple-authentication',
    withoutDocumentsBackup,
    // The app speaks English only, so a phone set to Arabic or Hebrew must not mirror it.
    ['expo-localization', { supportsRTL: false }],
    'expo-video',
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 200, backgroundColor: '#FFFFFF', dark: { backgroundColor: '#07090D' } },
    ],
    '@react-native-community/datetimepicker',
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-camera', { cameraPermission, microphonePermission, barcodeScannerEnabled: false }],
    [
      'expo-image-picker',
      { cameraPermission, microphonePermission, photosPermission: 'Only the photos and clips you pick are shared.' },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your rough location sorts places by distance. It stays on this device unless you switch on Nearby.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['react-native-maps', { iosGoogleMapsApiKey: googleMapsKey, androidGoogleMapsApiKey: googleMapsKey }],
  ],
};
