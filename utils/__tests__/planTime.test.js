import { fromWallClock } from '../../rules/wallClock';
import { formatMoment, formatPlainSpan, zoneName } from '../planTime';

const NOON = '2030-07-06T12:00:00Z';
const UNLISTED = ['Asia/Kolkata', 'Europe/Kyiv', 'America/Ciudad_Juarez', 'US/Eastern'];

// As Hermes does for a zone that the phone does not list.
function refuseUnlisted(_locale, { timeZone } = {}) {
  if (UNLISTED.includes(timeZone)) throw new RangeError('Incorrect timeZone information provided');
}

beforeAll(() => {
  const { toLocaleString } = Date.prototype;
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation(refuseUnlisted);
  jest.spyOn(Date.prototype, 'toLocaleString').mockImplementation(function (...given) {
    refuseUnlisted(...given);
    return toLocaleString.apply(this, given);
  });
});

test.each([
  ['Asia/Kolkata', '17:30', /5:30\sPM$/, 'Kolkata'],
  ['Europe/Kyiv', '15:00', /3:00\sPM$/, 'Kyiv'],
  ['America/Ciudad_Juarez', '06:00', /6:00\sAM$/, 'Ciudad Juarez'],
  ['US/Eastern', '12:00', /12:00\sPM$/, 'UTC'],
])('a plan in %s shows a true time on a phone that does not list the zone', (zone, time, shown, name) => {
  expect(formatMoment(NOON, zone)).toMatch(shown);
  expect(zoneName(zone)).toBe(name);
  expect(fromWallClock({ date: '2030-07-06', time }, zone)).toEqual(new Date(NOON));
});

test.each([
  ['2030-07-06T14:00:00Z', 'Sat, Jul 6, 2030 · 2:00 PM – 4:00 PM'],
  ['2030-07-07T14:00:00Z', 'Sat, Jul 6, 2030 · 2:00 PM until Sun, Jul 7, 2030 · 4:00 PM'],
])('the times of a plan that ends at %s are shared as one line with ordinary spaces', (endsAt, shared) => {
  expect(formatPlainSpan({ startsAt: NOON, endsAt }, 'Europe/Berlin')).toBe(shared);
});
