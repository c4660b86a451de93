import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { useMemo, useRef, useState } from 'react';

import { commentText } from '../../rules/posts';
import { api } from '../../services/ApiService';
import { showError } from '../../services/ErrorService';
import { keepCommentDraft, useDraftStore } from '../../services/feed/drafts';
import { changePost, mapItems } from '../../services/feed/postCache';
import { queryClient } from '../../services/QueryService';
import { confirm } from '../../stores/overlayStore';
import { usePagedQuery } from '../usePagedQuery';

const keyOf = (postId) => ['comments', postId];

/** Each comment once, followed by its replies. One just written is cached before its page has been fetched. */
function inReadingOrder(items) {
  const comments = [...new Map(items.map((comment) => [comment.id, comment])).values()];
  comments.sort((one, other) => Date.parse(one.createdAt) - Date.parse(other.createdAt));
  const threads = new Map();
  for (const comment of comments) {
    if (comment.parentId) threads.get(comment.parentId)?.push(comment);
    else threads.set(comment.id, [comment]);
  }
  return [...threads.values()].flat();
}

export function useComments(postId) {
  const query = usePagedQuery(keyOf(postId), `/posts/${postId}/comments`, { limit: 50 });
  const comments = useMemo(() => inReadingOrder(query.items), [query.items]);

  async function remove(comment) {
    const question = { icon: 'trash-outline', title: t('feed:comments.removeTitle'), confirmLabel: t('remove') };
    if (!(await confirm({ ...question, destructive: true }))) return;
    try {
      await api.delete(`/posts/${postId}/comments/${comment.id}`);
      const [{ commentCount }] = await Promise.all([api.get(`/posts/${postId}`), query.refetch()]);
      changePost(postId, () => ({ commentCount }));
    } catch (error) {
      showError(error);
    }
  }
  return { query, comments, remove };
}

/** What is typed stays, for each post, until it has been sent. */
export function useCommentDraft(postId, parentId, onSent) {
  const text = useDraftStore((state) => state.comments[postId] ?? '');
  const [error, setError] = useState();
  const lastTry = useRef({});

  const { mutate, isPending } = useMutation({
    mutationFn: (body) => api.post(`/posts/${postId}/comments`, body),
    onSuccess(comment, body) {
      lastTry.current = {};
      if (useDraftStore.getState().comments[postId] === body.text) keepCommentDraft(postId, '');
      queryClient.setQueryData(keyOf(postId), (data) =>
        mapItems(data, (items, page) => (page === 0 ? [...items, comment] : items)),
      );
      changePost(postId, ({ commentCount }) => ({ commentCount: commentCount + 1 }));
      onSent(comment);
    },
  });

  function send() {
    const fault = commentText.safeParse(text).error?.issues[0].message;
    setError(fault);
    if (fault) return;
    // The same words sent again keep their id, in case the first try did arrive.
    if (lastTry.current.text !== text) lastTry.current = { text, clientId: randomUUID() };
    mutate({ ...lastTry.current, parentId });
  }
  return { text, error, send, sending: isPending, type: (typed) => keepCommentDraft(postId, typed) };
}
