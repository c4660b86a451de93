import { randomUUID } from 'node:crypto';

import { planBody } from './community.js';

/** What each `{parameter}` of a path stands for, by the words before it. */
function pathValues(community) {
  const { secret, friend, place, media, directId } = community;
  const ids = (...names) => names.map((name) => community[name].id);
  const plans = ids('plan', 'innerPlan', 'friendPlan');
  return {
    ...Object.fromEntries(
      ['members', 'blocks', 'friends', 'attendees', 'invitations', 'hosts', 'photos'].map((noun) => [
        noun,
        [secret.id, friend.id],
      ]),
    ),
    ...Object.fromEntries(
      ['devices', 'sanctions', 'requests', 'reports', 'verifications', 'appeals', 'flags', 'gallery', 'gifs'].map(
        (noun) => [noun, [secret.id]],
      ),
    ),
    posts: ids('post', 'innerPost', 'story', 'friendPost'),
    stories: ids('story', 'friendStory'),
    comments: ids('comment', 'placeComment'),
    places: [place.id],
    plans,
    conversations: ['community', directId, ...plans],
    messages: ids('message', 'viewOnce', 'direct', 'reply'),
    media: [...media.open, ...media.inner],
    policies: ['privacy'],
    about: ['privacy'],
  };
}

/** What each field of a body or query may hold, where its schema does not list the choices. */
function fieldValues(community) {
  const { server, secret, place, media, post, innerPost, plan, innerPlan, comment, message, direct } = community;
  const { startsAt, endsAt } = planBody(server);
  const words = [
    'text',
    'note',
    'reason',
    'title',
    'description',
    'firstMessage',
    'bio',
    'bring',
    'meetingPoint',
    'name',
    'displayName',
    'keywords',
    'credit',
  ];
  const members = ['toId', 'memberId', 'aboutId'];
  const uploads = [media.open[1], media.inner[0]];
  return {
    ...Object.fromEntries(words.map((field) => [field, ['Some words']])),
    ...Object.fromEntries(members.map((field) => [field, [secret.id]])),
    ...Object.fromEntries(
      ['after', 'before', 'messageId', 'replyToId'].map((field) => [field, [message.id, direct.id]]),
    ),
    ...Object.fromEntries(
      ['identityToken', 'nonce', 'authorizationCode', 'version', 'gifId'].map((field) => [field, ['abc']]),
    ),
    ...Object.fromEntries(['weekend', 'newcomerFriendly', 'friendsGoing'].map((field) => [field, [true]])),
    alsoBlock: [false],
    q: ['secret', '@secret_handle', '%%'],
    targetId: [post.id, innerPost.id, secret.id, direct.id],
    ids: [post.id, innerPost.id],
    repostOfId: [post.id, innerPost.id],
    planId: [plan.id, innerPlan.id],
    parentId: [comment.id],
    placeId: [place.id],
    conversationId: pathValues(community).conversations,
    mediaId: uploads,
    photoId: uploads,
    mediaIds: [uploads],
    mediaDescriptions: [[]],
    clientId: [randomUUID],
    receipt: [() => `sim_${randomUUID()}`],
    email: ['someone@example.com'],
    tokenHash: ['0'.repeat(64)],
    code: ['000000'],
    username: ['someone'],
    birthDate: ['1990-01-01'],
    approxGeohash: ['gcpvj'],
    country: ['FR'],
    countryCode: ['FR'],
    timeZone: ['Europe/Paris'],
    cursor: [''],
    limit: [100],
    lat: [43.3],
    lng: [3.5],
    startsAt: [startsAt.toISOString()],
    endsAt: [endsAt.toISOString()],
    upTo: [server.clock.now().toISOString()],
    dates: [[endsAt.toISOString().slice(0, 10)]],
  };
}

function valuesFor(name, schema, known) {
  const { enum: choices, const: only, type, minimum } = schema.anyOf?.[0] ?? schema;
  // Such a report would hide its target from everyone, and later refusals would prove nothing.
  const values =
    choices?.filter((choice) => choice !== 'minor') ??
    known[name] ??
    { boolean: [only ?? true], integer: [Math.max(minimum, 0)] }[type];
  if (!values) throw new Error(`The audit does not know what "${name}" holds. Add it to fieldValues.`);
  return values;
}

/** The smallest valid input, and that with each value of each field in turn. */
export function inputsFor({ properties = {}, required = [] }, community) {
  const known = fieldValues(community);
  const choices = Object.entries(properties).map(([name, schema]) => [name, valuesFor(name, schema, known)]);
  const needed = ([name]) => required.includes(name) || name === 'text' || name === 'limit';
  const smallest = Object.fromEntries(choices.filter(needed).map(([name, [first]]) => [name, first]));
  const varied = choices.flatMap(([name, values]) =>
    values.filter((value) => value !== smallest[name]).map((value) => ({ ...smallest, [name]: value })),
  );
  return [smallest, ...varied];
}

/** A value that must be new for each call is given as a function. */
export const settle = (input) =>
  Object.fromEntries(
    Object.entries(input).map(([name, value]) => [name, typeof value === 'function' ? value() : value]),
  );

function pathsFor(template, known) {
  const [parameter, noun] = template.match(/([\w-]+)\/\{\w+\}/) ?? [];
  if (!parameter) return [template];
  if (!known[noun]) throw new Error(`The audit does not know what ${template} takes. Add it to pathValues.`);
  return known[noun].flatMap((value) => pathsFor(template.replace(parameter, `${noun}/${value}`), known));
}

// After these the caller is no longer the kind of viewer that they were.
const CHANGES_STANDING = /^(POST \/auth\/sign-out|DELETE \/me$|POST \/me\/membership|PUT \/me\/profile|\w+ \/blocks\/)/;

/** Every route in the OpenAPI document, reads first. It throws on one that it cannot fill in. */
export async function listRoutes(community) {
  const { paths } = await community.server.visitor.get('/openapi.json');
  const routes = Object.entries(paths).flatMap(([template, operations]) =>
    Object.entries(operations).map(([verb, { parameters = [], requestBody, 'x-access': access }]) => {
      const query = parameters.filter((parameter) => parameter.in === 'query');
      const body = requestBody?.content['application/json']?.schema;
      const schema = body ?? {
        properties: Object.fromEntries(query.map(({ name, schema }) => [name, schema])),
        required: query.filter(({ required }) => required).map(({ name }) => name),
      };
      const name = `${verb.toUpperCase()} ${template}`;
      return {
        name,
        access,
        fields: Object.keys(schema.properties ?? {}),
        hasBody: Boolean(body),
        changesStanding: CHANGES_STANDING.test(name),
        paths: pathsFor(template, pathValues(community)),
        inputs: inputsFor(schema, community),
        call: (client, path, input) =>
          body
            ? client.try[verb](path, settle(input))
            : client.try[verb](`${path}?${new URLSearchParams(settle(input))}`),
      };
    }),
  );
  const turn = ({ name, changesStanding }) =>
    changesStanding ? 3 : name.startsWith('DELETE') || name === 'POST /reports' ? 2 : name.startsWith('GET') ? 0 : 1;
  return routes.sort((one, other) => turn(one) - turn(other));
}
