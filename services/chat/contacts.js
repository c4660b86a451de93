import { queryClient, refresh } from '../QueryService';

export const signedInMemberId = () => queryClient.getQueryData(['me'])?.id;

/** Unlike `refresh` it does not join a first load that is under way, which may have been answered before the change. */
export async function refetchAfresh(...names) {
  await queryClient.cancelQueries({ predicate: ({ queryKey }) => names.includes(queryKey[0]) });
  await refresh(...names);
}

/** Refetches whatever shows a request, a friendship or a conversation's state. */
export const refreshContacts = () =>
  Promise.all([refetchAfresh('requests', 'friends', 'conversations', 'member', 'plans'), refresh('conversation')]);
