import zoneAt from '@photostructure/tz-lookup';
import { iso1A2Code } from '@rapideditor/country-coder';

export const timeZoneAt = ({ lat, lng }) => zoneAt(lat, lng);

/** A zone that was set by hand beside a border stays, unless the point moves to where the look-up gives another. */
export function timeZoneAfterMove(before, point) {
  const zone = timeZoneAt(point);
  return before?.timeZone && timeZoneAt(before) === zone ? before.timeZone : zone;
}

// The borders that we look up reach far out to sea, where time zones have no names.
const isOpenSea = (point) => timeZoneAt(point).startsWith('Etc/');

/** A territory counts as a country, as people pick it: Saint Martin, not France. Null on the open sea. */
export const countryAt = (point) =>
  isOpenSea(point) ? null : iso1A2Code([point.lng, point.lat], { level: 'territory' });
