import { tz } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { nextMonday } from 'date-fns/nextMonday';
import { startOfDay } from 'date-fns/startOfDay';
import { z } from 'zod';

const EXPIRY = {
  now: (now) => addHours(now, 6),
  today: (now, zone) => startOfDay(addDays(now, 1, zone), zone),
  weekend: (now, zone) => startOfDay(nextMonday(now, zone), zone),
};

export const DROP_IN_TIMES = Object.keys(EXPIRY);

export const dropInBody = z.strictObject({ when: z.enum(DROP_IN_TIMES, 'Choose now, today or weekend.') });

/** Midnight and Sunday are those of the place, wherever the member is. */
export const dropInExpiry = (when, now, timeZone) => new Date(EXPIRY[when](now, { in: tz(timeZone) }).getTime());
