import { z } from 'zod';

import { id, idParams, pageOf, pageQuery } from '../../../rules/fields.js';
import {
  cancelBody,
  concernBody,
  invitationBody,
  joinBody,
  listingBody,
  planBody,
  planPatch,
  plansQuery,
  repeatBody,
} from '../../../rules/plans.js';
import { approveRequest, declineRequest, joinPlan, leavePlan, removeAttendee, setUnlisted } from './attendance.js';
import { calendarFile } from './calendar.js';
import { planCardSchema } from './card.js';
import {
  companionSchema,
  guestSchema,
  guestsQuery,
  inviteeSchema,
  inviteesQuery,
  listCompanions,
  listGuests,
  listInvitees,
} from './guests.js';
import { cancelPlan, createPlan, editPlan, repeatPlan } from './hosting.js';
import { acceptHosting, declineInvitation, invite, removeCohost } from './hosts.js';
import { listCommitments, listOwnPlans, listPlans, planOutlineSchema, planSchema, readPlan } from './reading.js';
import { answerAfterwards } from './reporting.js';
import { findPlan } from './roster.js';

const AT_EVERY_GATE = { access: 'account' };
const memberParams = idParams.extend({ memberId: id });
const paramsOf = (url) => (url.includes(':memberId') ? memberParams : idParams);
const gives = (schema) => ({ 200: schema });

function readingRoutes(app, context) {
  app.get(
    '/plans',
    { schema: { summary: 'Plans that you can see', querystring: plansQuery, response: gives(pageOf(planCardSchema)) } },
    ({ viewer, query }) => listPlans(context, viewer, query),
  );

  const ownQuery = plansQuery.pick({ when: true, cursor: true, limit: true });
  app.get(
    '/me/plans',
    { schema: { summary: 'Your own plans, in full', querystring: ownQuery, response: gives(pageOf(planSchema)) } },
    ({ viewer, query }) => listOwnPlans(context, viewer, query),
  );

  app.get(
    '/me/commitments',
    {
      config: AT_EVERY_GATE,
      schema: {
        summary: 'Your coming plans, naming no member',
        querystring: pageQuery,
        response: gives(pageOf(planOutlineSchema)),
      },
    },
    ({ viewer, query }) => listCommitments(context, viewer, query),
  );

  app.get(
    '/plans/:id',
    { schema: { summary: 'A plan', params: idParams, response: gives(planSchema) } },
    ({ viewer, params }) => readPlan(context, viewer, params.id),
  );

  for (const [path, summary, querystring, item, list] of [
    ['attendees', 'Who is going; for hosts, also who asks or waits', guestsQuery, guestSchema, listGuests],
    ['companions', 'The others who went', pageQuery, companionSchema, listCompanions],
    ['invitees', 'The friends whom a host can invite', inviteesQuery, inviteeSchema, listInvitees],
  ]) {
    app.get(
      `/plans/:id/${path}`,
      { schema: { summary, params: idParams, querystring, response: gives(pageOf(item)) } },
      ({ viewer, params, query }) => list(context, viewer, params.id, query),
    );
  }

  app.get(
    '/plans/:id/calendar.ics',
    { schema: { summary: 'A calendar file in neutral words', params: idParams } },
    async ({ viewer, params, protocol, host }, reply) => {
      const file = calendarFile(context, await findPlan(context, viewer, params.id), `${protocol}://${host}`);
      reply.type('text/calendar; charset=utf-8').header('content-disposition', 'attachment; filename="event.ics"');
      return file;
    },
  );
}

function creatingRoutes(app, context) {
  app.post(
    '/plans',
    { schema: { summary: 'Host a plan', body: planBody, response: gives(planSchema) } },
    async ({ viewer, body }) => readPlan(context, viewer, await createPlan(context, viewer, body)),
  );

  app.post(
    '/plans/:id/repeat',
    {
      schema: {
        summary: 'Copy a plan to other dates',
        params: idParams,
        body: repeatBody,
        response: gives(pageOf(planSchema)),
      },
    },
    async ({ viewer, params, body }) => {
      const ids = await repeatPlan(context, viewer, params.id, body);
      return { items: await Promise.all(ids.map((planId) => readPlan(context, viewer, planId))), next: null };
    },
  );
}

/** These answer with the plan as it then is. */
const CHANGES = [
  ['PATCH', '', 'Edit a plan', editPlan, planPatch],
  ['PUT', '/attendance', 'Join a plan, or ask to', (...call) => joinPlan(...call, { mayWait: false }), joinBody],
  [
    'PUT',
    '/waitlist',
    'Join a plan, waiting if it is full',
    (...call) => joinPlan(...call, { mayWait: true }),
    joinBody,
  ],
  ['PATCH', '/attendance', 'Keep your name off the list, or show it', setUnlisted, listingBody],
  ['POST', '/attendees/:memberId/approve', 'Approve a request to join', approveRequest],
  ['POST', '/attendees/:memberId/decline', 'Decline a request to join', declineRequest],
  ['DELETE', '/attendees/:memberId', 'Remove an attendee for good', removeAttendee],
  ['PUT', '/invitations/:memberId', 'Invite a guest or a co-host', invite, invitationBody],
  ['DELETE', '/invitation', 'Decline your invitation', declineInvitation],
  ['PUT', '/hosting', 'Accept being a co-host', acceptHosting],
  ['DELETE', '/hosts/:memberId', 'Remove a co-host', removeCohost],
];

/** These answer `{ok: true}`, since afterwards the member may not be allowed to read the plan. */
const FAREWELLS = [
  ['DELETE', '/attendance', 'Leave a plan or its queue', leavePlan, undefined, AT_EVERY_GATE],
  ['POST', '/cancel', 'Cancel a plan', cancelPlan, cancelBody, AT_EVERY_GATE],
  ['POST', '/all-well', 'Say privately that all was well', answerAfterwards],
  ['POST', '/concern', 'Raise a concern, which becomes a report', answerAfterwards, concernBody],
];

/** An action is called as `act(context, viewer, planId, memberId if the path has one, body)`. */
function actionRoutes(app, context, actions, answerSchema, answer) {
  for (const [method, path, summary, act, body, config] of actions) {
    const schema = { summary, params: paramsOf(path), ...(body && { body }), response: gives(answerSchema) };
    async function handler({ viewer, params, body: given }) {
      const ids = params.memberId ? [params.id, params.memberId] : [params.id];
      await act(context, viewer, ...ids, body && given);
      return answer(context, viewer, params.id);
    }
    app.route({ method, url: `/plans/:id${path}`, config, schema, handler });
  }
}

export function routes(app, context) {
  readingRoutes(app, context);
  creatingRoutes(app, context);
  actionRoutes(app, context, CHANGES, planSchema, readPlan);
  actionRoutes(app, context, FAREWELLS, z.object({ ok: z.boolean() }), () => ({ ok: true }));
}
