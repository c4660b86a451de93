const { origin, hostname } = window.location;

// The server serves the web build; only Expo's dev server is on another port.
export const serverAddress = __DEV__ ? `http://${hostname}:${process.env.EXPO_PUBLIC_SERVER_PORT ?? 4000}` : origin;
