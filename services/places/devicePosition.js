import * as Location from 'expo-location';

const RECENT_MS = 5 * 60_000;
const PATIENCE_MS = 15_000;

/** `{granted, canAskAgain}`. A browser on plain HTTP has no location at all. */
export const readPermission = () =>
  Location.getForegroundPermissionsAsync().catch(() => ({ granted: false, canAskAgain: false }));

async function takeFix() {
  let timer;
  const overdue = new Promise((resolve) => (timer = setTimeout(resolve, PATIENCE_MS)));
  const fresh = () =>
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Low,
      mayShowUserSettingsDialog: false,
      maximumAge: RECENT_MS,
    });
  try {
    return (
      (await Location.getLastKnownPositionAsync({ maxAge: RECENT_MS })) ?? (await Promise.race([fresh(), overdue]))
    );
  } finally {
    clearTimeout(timer);
  }
}

/** The device's rough `{lat, lng}`, or null if it will not or cannot say. It must never be sent or stored. */
export async function readPosition({ ask = false } = {}) {
  try {
    const { granted } = await (ask ? Location.requestForegroundPermissionsAsync() : readPermission());
    const fix = granted && (await takeFix());
    return fix ? { lat: fix.coords.latitude, lng: fix.coords.longitude } : null;
  } catch {
    // Location is switched off for the whole device, or there is no signal.
    return null;
  }
}
