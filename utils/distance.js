import { getLocales } from 'expo-localization';
import { t } from 'i18next';

import { distanceKm } from '../rules/distance';

const KM_PER_MILE = 1.609344;
const REGIONS_WITH_MILES = ['US', 'GB', 'LR', 'MM'];

/** In kilometres or miles, as the device's region has it: "2.4 km", "25 mi". */
function formatDistance(km) {
  const [{ measurementSystem, regionCode, languageTag }] = getLocales();
  // A browser does not tell its measurement system.
  const inMiles = measurementSystem ? measurementSystem !== 'metric' : REGIONS_WITH_MILES.includes(regionCode);
  const amount = inMiles ? km / KM_PER_MILE : km;
  return t(inMiles ? 'places:distance.miles' : 'places:distance.km', {
    amount: amount.toLocaleString(languageTag, { maximumFractionDigits: amount < 10 ? 1 : 0 }),
  });
}

export const formatDistanceTo = (place, position) => position && formatDistance(distanceKm(position, place));
