import { addDays } from 'date-fns/addDays';

import { NEW_ACCOUNT_DAYS, REPEAT_AFTER_DAYS } from '../../../rules/requests.js';
import { trySpend } from '../../platform/allowances.js';
import { raise } from '../../platform/context.js';
import { sql } from '../../platform/database/index.js';
import { conflict, forbidden, found, invalid, Refusal } from '../../platform/errors.js';
import { directConversation, storeFirstMessage } from '../chat/direct.js';
import { areFriends, canSee, hidesFrom, joinViewer } from '../members/visibility.js';
import { notify } from '../notifications/notify.js';
import { mutualFriendCount } from '../people/mutualFriends.js';
import { agree, withdrawBetween } from './answer.js';
import { hiddenFromThem, lockPair } from './pair.js';
import { REPEAT_AFTER_MS, tell } from './read.js';
import { openChatWith } from './relation.js';

/** Nothing here may depend on whether the viewer's last request was declined or is still waiting. */
function readStanding({ db, clock }, viewer, { kind, toId }) {
  return db.row(sql`
    select other.account_type, ${hidesFrom('viewer', 'other')} as hidden,
      ${areFriends('viewer', 'other')} as friends, ${openChatWith('other')} is not null as chatting,
      case other.requests_from
        when 'everyone' then true
        when 'verified' then viewer.verified
        when 'friends_of_friends' then ${areFriends('viewer', 'other')} or ${mutualFriendCount('other')} > 0
        else false end as welcome,
      exists (
        select from requests where from_id = viewer.id and to_id = other.id and kind = ${kind} and state <> 'accepted'
          and created_at > ${new Date(clock.now() - REPEAT_AFTER_MS)}) as asked_lately,
      (select id from requests where from_id = other.id and to_id = viewer.id and kind = ${kind}
        and state in ('pending', 'declined')) as crossed_id
    from members other ${joinViewer(viewer.id)} where other.id = ${toId} and ${canSee('other')}`);
}

function requireAllowed(kind, standing) {
  if (kind === 'friend' && standing.friends) throw conflict('already_friends', 'You are already friends.');
  if (kind === 'chat' && standing.chatting) throw conflict('already_chatting', 'You already have a conversation.');
  if (standing.hidden) throw hiddenFromThem(standing.accountType);
  // Asking someone who has asked you is a yes, which nothing limits.
  if (standing.crossedId) return;
  if (!standing.welcome) throw forbidden('This member is not taking requests from you.', 'requests_closed');
  if (standing.askedLately) {
    throw conflict('too_soon', `You can ask again ${REPEAT_AFTER_DAYS} days after your last request.`);
  }
}

async function fitsDailyCap(context, viewer) {
  const isNew = context.clock.now() < addDays(viewer.joinedAt, NEW_ACCOUNT_DAYS);
  const allowance = isNew ? 'requestsDailyWhenNew' : 'requestsDaily';
  if (await trySpend(context, allowance, viewer.id)) return true;
  await raise(context, 'capReached', { memberId: viewer.id, allowance });
  return false;
}

async function storeRequest(context, viewer, { kind, toId, firstMessage = null }) {
  await withdrawBetween(context, sql`from_id = ${viewer.id} and to_id = ${toId} and kind = ${kind}`);
  const conversationId = kind === 'chat' ? await directConversation(context, viewer.id, toId) : null;
  const request = await context.db.row(sql`
    insert into requests (kind, from_id, to_id, conversation_id, first_message, created_at)
    values (${kind}, ${viewer.id}, ${toId}, ${conversationId}, ${firstMessage}, ${context.clock.now()}) returning *`);
  if (firstMessage) await storeFirstMessage(context, request);
  return request;
}

export async function sendRequest(context, viewer, body) {
  const { kind, toId } = body;
  if (toId === viewer.id) throw invalid({ toId: 'You cannot send a request to yourself.' });

  const sent = await context.transaction(async (context) => {
    await lockPair(context, viewer.id, toId);
    const standing = found(await readStanding(context, viewer, body));
    requireAllowed(kind, standing);
    if (!standing.crossedId && !(await fitsDailyCap(context, viewer))) return null;

    const request = await storeRequest(context, viewer, body);
    if (standing.crossedId) {
      await agree(context, { ...request, id: standing.crossedId, fromId: toId, toId: viewer.id }, request.id);
      return tell(context, viewer.id, 'request.update', request.id);
    }
    const subject = { subjectType: 'request', subjectId: request.id };
    await notify(context, { recipientIds: [toId], actorId: viewer.id, kind: `${kind}_request`, ...subject });
    await tell(context, toId, 'request.new', request.id);
    return tell(context, viewer.id, 'request.new', request.id);
  });
  // Refused out here, so that the moderators' flag is committed.
  if (sent) return sent;
  throw new Refusal(429, 'daily_cap', 'You have reached out to a lot of people today. You can ask more tomorrow.');
}
