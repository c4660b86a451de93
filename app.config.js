// What a passer-by can see (the home-screen label, the browser tab, permission prompts) says nothing of naturism.
const name = process.env.NEUTRAL_NAME ?? 'Sunward';
const applicationId = process.env.APPLICATION_ID ?? 'app.sunward';
const googleMapsKey = process.env.GOOGLE_MAPS_API_KEY;

const cameraPermission = 'The camera takes your profile photo and the pictures you choose to share.';
const microphonePermission = 'The microphone records the sound of the clips you choose to share.';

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
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: applicationId,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: '#FFFFFF' },
    allowBackup: false,
    blockedPermissions: ['android.permission.ACCESS_FINE_LOCATION'],
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  experiments: { baseUrl: '/app' },
  extra: { hasMapKey: Boolean(googleMapsKey) },
  plugins: [
    'expo-apple-authentication',
    'expo-localization',
    'expo-video',
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 200, backgroundColor: '#FFFFFF', dark: { backgroundColor: '#07090D' } },
    ],
    '@react-native-community/datetimepicker',
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-camera', { cameraPermission, microphonePermission }],
    [
      'expo-image-picker',
      { cameraPermission, microphonePermission, photosPermission: 'Only the photos and clips you pick are shared.' },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Your rough location sorts places by distance, on this device.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['react-native-maps', { iosGoogleMapsApiKey: googleMapsKey, androidGoogleMapsApiKey: googleMapsKey }],
  ],
};
