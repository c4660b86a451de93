import { api } from '../ApiService';
import { showError } from '../ErrorService';
import { changePost, refetchOvertaken } from './postCache';

// The latest wish for each post that has a request in flight.
const wishes = new Map();

const reactionsOf = ({ reactions, reactionCount, myReaction }) => ({ reactions, reactionCount, myReaction });

function withReaction(post, myReaction) {
  const counts = new Map(post.reactions.map(({ kind, count }) => [kind, count]));
  if (post.myReaction) counts.set(post.myReaction, counts.get(post.myReaction) - 1);
  if (myReaction) counts.set(myReaction, (counts.get(myReaction) ?? 0) + 1);
  const reactions = [...counts].filter(([, count]) => count > 0).map(([kind, count]) => ({ kind, count }));
  return { myReaction, reactions, reactionCount: reactions.reduce((total, { count }) => total + count, 0) };
}

/** Shows the reaction (or with null its absence) at once, then brings the server to the latest wish. */
export async function setReaction(post, kind) {
  const alreadySending = wishes.has(post.id);
  wishes.set(post.id, kind);
  changePost(post.id, (copy) => withReaction(copy, kind));
  if (alreadySending) return;

  const path = `/posts/${post.id}/reaction`;
  let confirmed = post;
  try {
    let sent;
    do {
      sent = wishes.get(post.id);
      confirmed = await (sent ? api.put(path, { kind: sent }) : api.delete(path));
    } while (wishes.get(post.id) !== sent);
  } catch (error) {
    showError(error);
  }
  wishes.delete(post.id);
  changePost(post.id, () => reactionsOf(confirmed));
  refetchOvertaken(['feed']);
}
