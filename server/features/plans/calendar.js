import ical from 'ical-generator';

/** Calendars are synced and shared, so the file has no title, place or time zone: only the times and a link. */
export function calendarFile({ config, clock }, plan, origin) {
  const url = new URL(`/app/plans/${plan.id}`, config.publicUrl ?? origin).href;
  const calendar = ical({ prodId: { company: config.neutralName, product: 'Calendar', language: 'EN' } });
  calendar.createEvent({
    id: plan.id,
    sequence: plan.revision,
    stamp: clock.now(),
    start: plan.startsAt,
    end: plan.endsAt,
    summary: 'Out with friends',
    description: url,
    url,
    class: 'PRIVATE',
    status: plan.cancelled ? 'CANCELLED' : 'CONFIRMED',
  });
  return calendar.toString();
}
