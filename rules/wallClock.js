// A wall-clock reading is `{date: 'YYYY-MM-DD', time: 'HH:mm'}`, with no zone.
// This uses plain Intl because the app needs it too, and @date-fns/tz needs a polyfill on Hermes.

import { zoneForIntl } from './timeZones.js';

const DAY_MS = 86_400_000;
const DIGITS = { hour12: false, year: 'numeric', month: '2-digit', day: '2-digit', hour: '2-digit', minute: '2-digit' };

const asIfUtc = ({ date, time }) => Date.parse(`${date}T${time}:00Z`);

/** What clocks in `timeZone` show at an instant. Without a zone, the device's. */
export function toWallClock(instant, timeZone) {
  const shown = new Date(instant).toLocaleString('en-US', { ...DIGITS, timeZone: zoneForIntl(timeZone) });
  const [month, day, year, hour, minute] = shown.match(/\d+/g);
  return { date: `${year}-${month}-${day}`, time: `${hour === '24' ? '00' : hour}:${minute}` };
}

/** When clocks in `timeZone` show a reading: null if they skip it, and the first time if they show it twice. */
export function fromWallClock(reading, timeZone) {
  const wanted = asIfUtc(reading);
  const offsetAt = (instant) => asIfUtc(toWallClock(instant, timeZone)) - instant;
  const instant = [wanted - DAY_MS, wanted + DAY_MS]
    .map((nearby) => wanted - offsetAt(nearby))
    .find((candidate) => candidate + offsetAt(candidate) === wanted);
  return instant === undefined ? null : new Date(instant);
}

export const daysBetween = (earlier, later) => (Date.parse(later) - Date.parse(earlier)) / DAY_MS;

export const daysAfter = (date, days) => new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
