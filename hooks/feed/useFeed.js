import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { api } from '../../services/ApiService';
import { queryClient, refresh } from '../../services/QueryService';
import { usePagedQuery } from '../usePagedQuery';

const LOOK_AHEAD_MS = 20_000;
const hasFailed = (query) => query.state.status === 'error';

/** The feed never reloads under its reader. A second, small query looks for newer posts, for the pill. */
export function useFeed(scope) {
  const queryKey = ['feed', 'timeline', scope];
  const query = usePagedQuery(
    queryKey,
    '/feed',
    { scope },
    { meta: { offline: true }, refetchOnWindowFocus: hasFailed, refetchOnReconnect: hasFailed },
  );
  const { data: newest } = useQuery({
    queryKey: ['newestPosts', scope],
    queryFn: async () => (await api.get('/feed', { scope, limit: 3 })).items,
    enabled: useIsFocused() && query.isSuccess,
    refetchInterval: LOOK_AHEAD_MS,
    gcTime: 0,
  });

  const { items } = query;
  const myId = queryClient.getQueryData(['me'])?.id;
  const isNew = (post) =>
    post.authorId !== myId &&
    !items.some(({ id }) => id === post.id) &&
    (items.length === 0 || post.createdAt > items.at(-1).createdAt);

  async function showNewest() {
    queryClient.setQueryData(
      queryKey,
      (data) => data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
    );
    await Promise.all([query.refetch(), refresh('stories', 'newestPosts')]);
  }

  return { query, showNewest, hasNewPosts: !query.isFetching && Boolean(newest?.some(isNew)) };
}

export const useMemberPosts = (memberId) => usePagedQuery(['feed', 'member', memberId], `/members/${memberId}/posts`);

export const usePost = (postId) =>
  useQuery({ queryKey: ['feed', 'post', postId], queryFn: () => api.get(`/posts/${postId}`) });
