import { t } from 'i18next';

import { MANY_OTHERS } from '../rules/notifications';

/** Each family of kinds: the namespace of its sentences, and its icon. */
const FAMILIES = [
  [/^plan_/, 'plans', 'sunny'],
  [/^moderation_/, 'moderation', 'shield-checkmark'],
  [/^friend_/, 'people', 'person-add'],
  [/^chat_/, 'people', 'chatbubbles'],
  [/^reaction$/, 'people', 'happy'],
  [/^repost$/, 'people', 'repeat'],
  [/./, 'people', 'chatbubble'],
];

const DESTINATIONS = {
  user: ({ subjectId }) => ['Member', { memberId: subjectId }],
  request: () => ['Home', { screen: 'Chats', params: { segment: 'requests' } }],
  conversation: ({ subjectId }) => ['Conversation', { conversationId: subjectId }],
  post: ({ subjectId }) => ['Post', { postId: subjectId }],
  comment: ({ detail }) => ['Post', { postId: detail.postId }],
  plan: ({ subjectId }) => ['Plan', { planId: subjectId }],
  own_plans: () => ['Home', { screen: 'Plans' }],
  place: ({ subjectId }) => ['Place', { placeId: subjectId }],
  moderation: ({ detail }) => [detail.screen],
};

function nameActors({ actor, otherCount }) {
  const name = actor?.displayName;
  if (!otherCount) return name;
  return t(otherCount < MANY_OTHERS ? 'people:andOthers' : 'people:andMany', { name, count: otherCount });
}

/** An entry's sentence and icon, and the screen that it opens. A moderator's may open none. */
export function describeNotification(entry) {
  const [, namespace, icon] = FAMILIES.find(([kinds]) => kinds.test(entry.kind));
  const [screen, params] = DESTINATIONS[entry.subjectType](entry);
  const text = t(`${namespace}:notifications.${entry.kind}`, { replace: { ...entry.detail, name: nameActors(entry) } });
  return { text, icon, screen, params };
}
