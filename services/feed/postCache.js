import { queryClient } from '../QueryService';

// Every query whose key starts with `feed` holds one post, or pages of them.

export const mapItems = (data, change) =>
  data && { ...data, pages: data.pages.map((page, index) => ({ ...page, items: change(page.items, index) })) };

/** Call after a write: an answer already on its way was made without it, and would undo it on screen. */
export const refetchOvertaken = (queryKey) => queryClient.refetchQueries({ queryKey, fetchStatus: 'fetching' });

export function heldPostIds() {
  const postsIn = (data) => data?.pages?.flatMap(({ items }) => items) ?? data ?? [];
  const posts = queryClient.getQueriesData({ queryKey: ['feed'] }).flatMap(([, data]) => postsIn(data));
  return [...new Set(posts.map(({ id }) => id))];
}

/** Changes every cached copy of a post. */
export function changePost(postId, change) {
  const apply = (post) => (post.id === postId ? { ...post, ...change(post) } : post);
  queryClient.setQueriesData({ queryKey: ['feed'] }, (data) =>
    data?.pages ? mapItems(data, (posts) => posts.map(apply)) : data && apply(data),
  );
}

/** Takes a post, and the reposts of it, out of every list and off their own pages. */
export function dropPost(postId) {
  const stays = ({ id, repostOfId }) => id !== postId && repostOfId !== postId;
  for (const noun of ['feed', 'stories']) {
    queryClient.setQueriesData({ queryKey: [noun], predicate: ({ state }) => Boolean(state.data?.pages) }, (data) =>
      mapItems(data, (posts) => posts.filter(stays)),
    );
  }
  queryClient.resetQueries({ queryKey: ['feed', 'post'], predicate: ({ state }) => state.data && !stays(state.data) });
}

/** Puts the member's own new post at the top of the lists that it belongs in. */
export function addOwnPost(post) {
  const [added, keys] = post.isStory
    ? [{ ...post, seen: true, viewCount: 0 }, [['stories']]]
    : [
        post,
        [
          ['feed', 'timeline'],
          ['feed', 'member', post.authorId],
        ],
      ];
  for (const queryKey of keys) {
    queryClient.setQueriesData({ queryKey }, (data) =>
      mapItems(data, (posts, page) => [...(page === 0 ? [added] : []), ...posts.filter(({ id }) => id !== post.id)]),
    );
    refetchOvertaken(queryKey);
  }
}
