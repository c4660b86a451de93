import { z } from 'zod';

import { id, idParams, instant, pageOf, pageQuery } from '../../../rules/fields.js';
import {
  correctionBody,
  decisionBodies,
  grantBody,
  quarantinePowerBody,
  MOST_COUNTED,
  QUEUES,
  reasonBody,
  sanctionBody,
} from '../../../rules/moderation.js';
import { line } from '../../../rules/text.js';
import { pendingPlaceCount } from '../places/review.js';
import { appealQueue } from './appeals.js';
import { entrySchema, listAuditLog } from './auditLog.js';
import { flagQueue } from './flags.js';
import { fileSchema } from './memberFile.js';
import { actOnMember, findMembers, memberActions, readRecord, recordSchema } from './members.js';
import { photoQueue } from './photos.js';
import { countQueue, listQueue } from './queues.js';
import { listDecidedReports, reportQueue, restoreContent } from './reportQueue.js';
import { listSanctions, sanctionSchema } from './sanctions.js';
import { verificationQueue } from './verification.js';

const queues = {
  reports: reportQueue,
  photos: photoQueue,
  verifications: verificationQueue,
  appeals: appealQueue,
  flags: flagQueue,
};

const MEMBER_ACTIONS = [
  ['sanctions', 'Warn or suspend a member', sanctionBody, memberActions.sanction],
  ['lift', 'Lift a suspension', reasonBody, memberActions.lift],
  ['correction', 'Correct account type or birth date', correctionBody, memberActions.correct],
  ['membership', 'Grant a membership', grantBody, memberActions.grant],
  [
    'quarantine-power',
    'Set whether their reports about minors hide content',
    quarantinePowerBody,
    memberActions.setQuarantinePower,
  ],
];

const options = (summary, answer, input) => ({
  config: { access: 'moderator' },
  schema: { summary, response: { 200: answer }, ...input },
});
const done = z.object({});
const pageOfQueue = ({ fields }) => pageOf(z.object({ id: z.string(), createdAt: instant, ...fields }));
const aboutMember = { querystring: pageQuery.extend({ memberId: id.optional() }) };

function queueRoutes(app, context) {
  const countsSchema = z.object(Object.fromEntries(QUEUES.map((name) => [name, z.number()])));
  const summary = `How much waits in each queue, counted up to ${MOST_COUNTED}`;
  app.get('/moderation/queues', options(summary, countsSchema), async ({ viewer }) => {
    const counts = { places: Math.min(await pendingPlaceCount(context), MOST_COUNTED) };
    for (const [name, queue] of Object.entries(queues)) counts[name] = await countQueue(context, viewer, queue);
    return counts;
  });

  for (const [name, queue] of Object.entries(queues)) {
    app.get(
      `/moderation/${name}`,
      options(`The ${name} that wait for you, oldest first`, pageOfQueue(queue), { querystring: pageQuery }),
      ({ viewer, query }) => listQueue(context, viewer, queue, query),
    );
    app.post(
      `/moderation/${name}/:id/decision`,
      options(`Decide one of the ${name}`, done, { params: idParams, body: decisionBodies[name] }),
      async ({ viewer, params, body }) => {
        await context.transaction((context) => queue.decide(context, viewer, params.id, body));
        return {};
      },
    );
  }

  app.get(
    '/moderation/decided-reports',
    options('Decided reports whose evidence is still kept', pageOfQueue(reportQueue), aboutMember),
    ({ viewer, query }) => listDecidedReports(context, viewer, query),
  );
  app.post(
    '/moderation/reports/:id/restore',
    options('Bring back removed content', done, { params: idParams, body: reasonBody }),
    async ({ viewer, params, body }) => {
      await restoreContent(context, viewer, params.id, body);
      return {};
    },
  );
}

function recordRoutes(app, context) {
  app.get(
    '/moderation/members',
    options('Find members; without `q`, the suspended', pageOf(fileSchema), {
      querystring: pageQuery.extend({ q: line({ max: 254 }).optional() }),
    }),
    ({ viewer, query }) => findMembers(context, viewer, query),
  );
  app.get(
    '/moderation/members/:id',
    options("A member's record", recordSchema, { params: idParams }),
    ({ viewer, params }) => readRecord(context, viewer, params.id),
  );
  app.get(
    '/moderation/members/:id/sanctions',
    options('Decisions against a member', pageOf(sanctionSchema), { params: idParams, querystring: pageQuery }),
    ({ params, query }) => listSanctions(context, params.id, query),
  );

  for (const [path, summary, body, action] of MEMBER_ACTIONS) {
    app.post(
      `/moderation/members/:id/${path}`,
      options(summary, recordSchema, { params: idParams, body }),
      async ({ viewer, params, body }) => {
        await actOnMember(context, viewer, params.id, action, body);
        return readRecord(context, viewer, params.id);
      },
    );
  }
}

export function consoleRoutes(app, context) {
  queueRoutes(app, context);
  recordRoutes(app, context);
  app.get('/moderation/audit', options('The audit log', pageOf(entrySchema), aboutMember), ({ viewer, query }) =>
    listAuditLog(context, viewer, query),
  );
}
