const EARTH_RADIUS_KM = 6371.0088;
const RADIANS = Math.PI / 180;

const haversine = (degrees) => Math.sin((degrees * RADIANS) / 2) ** 2;

/** The great-circle distance between two `{lat, lng}` points. */
export function distanceKm(a, b) {
  const share =
    haversine(b.lat - a.lat) + Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * haversine(b.lng - a.lng);
  // Rounding can take opposite points just past 1.
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(share, 1)));
}

export const nearestFirst = (places, position) =>
  places
    .map((place) => ({ place, km: distanceKm(position, place) }))
    .sort((one, other) => one.km - other.km)
    .map(({ place }) => place);
