import Constants from 'expo-constants';

// In development the server runs beside Expo's, on the machine that served this bundle.
const developmentHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';

export const serverAddress =
  process.env.EXPO_PUBLIC_SERVER_URL ?? `http://${developmentHost}:${process.env.EXPO_PUBLIC_SERVER_PORT ?? 4000}`;
