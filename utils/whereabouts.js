import { t } from 'i18next';

import { countryName } from './countries';
import { formatDistanceTo } from './distance';

/** "France · 2 km away", or the country alone without a position. */
export function describeWhereabouts(place, position) {
  const distance = formatDistanceTo(place, position);
  return [countryName(place.countryCode), distance && t('places:card.away', { distance })].filter(Boolean).join(' · ');
}
