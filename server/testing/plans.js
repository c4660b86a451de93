import { readAll } from './reading.js';
import { addHours } from 'date-fns/addHours';

export const BERLIN_LAKE = {
  name: 'Lindensee Lawn',
  type: 'beach',
  description: 'A quiet lawn by a lake.',
  lat: 52.49,
  lng: 13.23,
};

/** A published place in Berlin's time zone, and ways to make plans there. */
export async function preparePlans(server) {
  const moderator = await server.joinAsModerator();
  const place = await moderator.post('/places', BERLIN_LAKE);
  const inHours = (hours) => addHours(server.clock.now(), hours).toISOString();
  const draft = (fields) => ({
    placeId: place.id,
    title: 'Morning swim',
    description: 'A slow start by the water.',
    startsAt: inHours(72),
    endsAt: inHours(76),
    ...fields,
  });

  /** A plan with its `path`, which `guests` have joined or asked to join. */
  async function hostPlan(host, fields, guests = []) {
    const plan = await host.post('/plans', draft(fields));
    const path = `/plans/${plan.id}`;
    for (const guest of guests) await guest.put(`${path}/waitlist`);
    return { ...plan, path };
  }

  return { moderator, place, inHours, draft, hostPlan };
}

export const statusOf = async (member, plan) => (await member.get(plan.path)).myStatus;

export const guestNames = async (member, plan, status = 'going') =>
  (await readAll(member, `${plan.path}/attendees?status=${status}`)).map((guest) => guest.displayName);

/** The kinds of a member's notices about one plan, oldest first. */
export const noticesOf = async (member, plan) =>
  (await readAll(member, '/notifications'))
    .filter((notice) => notice.subjectId === plan.id)
    .map((notice) => notice.kind)
    .reverse();

export async function makeCohost(lead, plan, member) {
  await lead.put(`${plan.path}/invitations/${member.id}`, { role: 'cohost' });
  await member.put(`${plan.path}/hosting`);
}

/** A refusal as `[status, code]`. */
export const refusal = ({ status, body }) => [status, body.code];
