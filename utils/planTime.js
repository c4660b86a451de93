import { t } from 'i18next';

import { knownZone, zoneForIntl } from '../rules/timeZones';
import { toWallClock } from '../rules/wallClock';

const DAY = { weekday: 'short', day: 'numeric', month: 'short' };

export const formatInZone = (instant, timeZone, parts) =>
  new Date(instant).toLocaleString(undefined, { ...parts, timeZone: zoneForIntl(timeZone) });

/** "Sat 10 Jul", with the year unless it is this one. */
export function formatDay(instant, timeZone) {
  const isThisYear = toWallClock(instant, timeZone).date.startsWith(new Date().getFullYear());
  return formatInZone(instant, timeZone, { ...DAY, year: isThisYear ? undefined : 'numeric' });
}

// A line never breaks between "3:00" and "PM".
const formatHour = (instant, timeZone) =>
  formatInZone(instant, timeZone, { timeStyle: 'short' }).replace(' ', '\u00a0');

export const formatMoment = (instant, timeZone) =>
  t('plans:time.moment', { day: formatDay(instant, timeZone), time: formatHour(instant, timeZone) });

/** From start to end on the clocks of `timeZone`, or without one on the device's. A later end day gets its own line. */
export function formatSpan({ startsAt, endsAt }, timeZone) {
  const sameDay = toWallClock(startsAt, timeZone).date === toWallClock(endsAt, timeZone).date;
  const start = formatMoment(startsAt, timeZone);
  return sameDay
    ? t('plans:time.span', { start, end: formatHour(endsAt, timeZone) })
    : t('plans:time.spanOfDays', { start, end: formatMoment(endsAt, timeZone) });
}

/** `formatSpan` without the characters that steer its line breaks, for text that leaves the app. */
export const formatPlainSpan = (plan, timeZone) => formatSpan(plan, timeZone).replace(/\u2060?\s/g, ' ');

export function differsFromOwnTime(instant, timeZone) {
  const [there, here] = [toWallClock(instant, timeZone), toWallClock(instant)];
  return there.time !== here.time || there.date !== here.date;
}

/** "Europe/Berlin" as "Berlin". */
export const zoneName = (timeZone) => (knownZone(timeZone) ? timeZone.split('/').pop().replaceAll('_', ' ') : 'UTC');
