import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { t } from 'i18next';

const HOUR = 60;
const DAY = 24 * HOUR;

export const formatDate = (instant) => new Date(instant).toLocaleDateString(undefined, { dateStyle: 'medium' });

/** "2030-05" as "May 2030". */
export const formatMonth = (month) =>
  new Date(`${month}-01T00:00:00Z`).toLocaleDateString(undefined, { month: 'long', year: 'numeric', timeZone: 'UTC' });

export const formatTime = (instant) => new Date(instant).toLocaleTimeString(undefined, { timeStyle: 'short' });

/** "now", "5 min", "3 h", "2 d", and from a week on the date. */
export function formatAge(instant) {
  const minutes = differenceInMinutes(new Date(), instant);
  if (minutes < 1) return t('ago.now');
  if (minutes < HOUR) return t('ago.minutes', { count: minutes });
  if (minutes < DAY) return t('ago.hours', { count: Math.floor(minutes / HOUR) });
  return minutes < 7 * DAY ? t('ago.days', { count: Math.floor(minutes / DAY) }) : formatDate(instant);
}
