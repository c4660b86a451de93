import { milliseconds } from 'date-fns/milliseconds';
import { z } from 'zod';

import { clientId, id, instant, pageQuery } from './fields.js';
import { line, text } from './text.js';
import { daysAfter, daysBetween, fromWallClock, toWallClock } from './wallClock.js';

export const PLAN_AUDIENCES = ['members', 'verified', 'friends'];
export const PHOTO_RULES = ['none', 'ask_first'];
export const PLAN_STATUSES = ['none', 'requested', 'going', 'waiting', 'host'];
export const PLAN_LIMITS = {
  title: 80,
  description: 2000,
  bring: 300,
  meetingPoint: 300,
  note: 300,
  concern: 1000,
  capacity: 1000,
  days: 31,
  yearsAhead: 5,
  repeats: 12,
  hosts: 6,
};
export const LONGEST_PLAN_MS = milliseconds({ days: PLAN_LIMITS.days });

const SKIPPED_TIME = 'This time does not exist at the place, because the clocks go forward that day.';
const CAPACITY_RANGE = `Enter a whole number from 1 to ${PLAN_LIMITS.capacity}, or leave it empty.`;

const details = {
  title: line({ min: 1, max: PLAN_LIMITS.title }),
  description: text({ max: PLAN_LIMITS.description }),
  capacity: z.int(CAPACITY_RANGE).min(1, CAPACITY_RANGE).max(PLAN_LIMITS.capacity, CAPACITY_RANGE).nullable(),
  audience: z.enum(PLAN_AUDIENCES),
  needsApproval: z.boolean(),
  newcomerFriendly: z.boolean(),
  bring: text({ max: PLAN_LIMITS.bring }),
  photoRule: z.enum(PHOTO_RULES),
  meetingPoint: text({ max: PLAN_LIMITS.meetingPoint }),
};

export const PLAN_DEFAULTS = {
  description: '',
  capacity: null,
  audience: 'members',
  needsApproval: false,
  newcomerFriendly: false,
  bring: '',
  photoRule: 'none',
  meetingPoint: '',
};

export const planPatch = z.strictObject({ ...details, startsAt: instant, endsAt: instant }).partial();
export const planBody = planPatch
  .required({ title: true, startsAt: true, endsAt: true })
  .extend({ placeId: id, clientId: clientId.optional() });

// Intl writes the years before 1000 and after 9999 in other shapes.
const calendarDate = (message) => z.iso.date(message).regex(/^2/, message);
const shortNote = text({ max: PLAN_LIMITS.note });

export const joinBody = z.strictObject({ note: shortNote.optional(), unlisted: z.boolean().optional() });
export const listingBody = z.strictObject({ unlisted: z.boolean() });
export const cancelBody = z.strictObject({ reason: shortNote.optional() });
export const invitationBody = z.strictObject({ role: z.enum(['guest', 'cohost']).default('guest') });
export const repeatBody = z.strictObject({
  clientId: clientId.optional(),
  dates: z
    .array(calendarDate('Choose a date.'))
    .min(1, 'Choose at least one date.')
    .max(PLAN_LIMITS.repeats, `Choose at most ${PLAN_LIMITS.repeats} dates.`),
});
export const concernBody = z.strictObject({
  note: text({ min: 1, max: PLAN_LIMITS.concern }),
  aboutId: id.nullable().optional(),
});

const flag = z.stringbool().optional();
export const plansQuery = pageQuery.extend({
  when: z.enum(['upcoming', 'past']).default('upcoming'),
  placeId: id.optional(),
  weekend: flag,
  newcomerFriendly: flag,
  friendsGoing: flag,
});

export const hasEnded = (plan, now) => new Date(plan.endsAt) <= now;
export const isOver = (plan, now) => plan.cancelled || hasEnded(plan, now);
/** An invitation is the hosts' approval, given beforehand. */
export const mustAsk = (plan) => plan.needsApproval && !plan.invitation;
/** Hosts and confirmed attendees: those who get the meeting point and the group chat. */
export const isConfirmed = (status) => status === 'going' || status === 'host';

/** What is wrong with a plan's times, as `{field: problem}`, or null. A plan under way may keep its `currentStart`. */
export function timeProblem({ startsAt, endsAt }, now, currentStart) {
  const [start, end] = [new Date(startsAt), new Date(endsAt)];
  if (start <= now && +start !== +new Date(currentStart)) return { startsAt: 'Choose a time in the future.' };
  if (start - now > milliseconds({ years: PLAN_LIMITS.yearsAhead })) {
    return { startsAt: `Choose a time within the next ${PLAN_LIMITS.yearsAhead} years.` };
  }
  if (end <= start) return { endsAt: 'The end must come after the start.' };
  if (end <= now) return { endsAt: 'Choose a time in the future.' };
  if (end - start > LONGEST_PLAN_MS) return { endsAt: `A plan can last up to ${PLAN_LIMITS.days} days.` };
  return null;
}

/** The `{times}` that two readings of the place's clocks mean, or the `{problem}` with them. */
function resolveTimes(readings, timeZone, now, current) {
  const times = {};
  for (const [field, reading] of Object.entries(readings)) {
    const shown = current && toWallClock(current[field], timeZone);
    // A reading drops the seconds and may name two instants, so one that was not changed keeps its own.
    const unchanged = shown?.date === reading.date && shown.time === reading.time;
    times[field] = unchanged ? current[field] : fromWallClock(reading, timeZone)?.toISOString();
    if (!times[field]) return { problem: { [field]: SKIPPED_TIME } };
  }
  return { times, problem: timeProblem(times, now, current?.startsAt) };
}

/** A plan's times moved to start on `date`, at the same hours on the place's clocks. */
export function repeatTimes(plan, timeZone, date, now) {
  const [start, end] = [toWallClock(plan.startsAt, timeZone), toWallClock(plan.endsAt, timeZone)];
  const endDate = daysAfter(date, daysBetween(start.date, end.date));
  return resolveTimes({ startsAt: { ...start, date }, endsAt: { ...end, date: endDate } }, timeZone, now);
}

const wallReading = z.object({ date: calendarDate(), time: z.iso.time({ precision: -1 }) });
export const isWholeReading = (value) => wallReading.safeParse(value).success;
const typedReading = z.custom(isWholeReading, 'Choose a date and a time.');

/** The form, whose times are readings of the place's clocks. It gives a `planBody`; `current` is the plan being edited. */
export const planForm = (current) =>
  z
    .object({
      ...details,
      place: z.custom(Boolean, 'Choose a place.'),
      startsAt: typedReading,
      endsAt: typedReading,
      capacity: z.preprocess((typed) => (typed.trim() ? Number(typed) : null), details.capacity),
    })
    .transform(({ place, startsAt, endsAt, ...rest }, check) => {
      const { times, problem } = resolveTimes({ startsAt, endsAt }, place.timeZone, new Date(), current);
      for (const [field, message] of Object.entries(problem ?? {})) check.addIssue({ path: [field], message });
      return { ...rest, ...times, placeId: place.id };
    });
