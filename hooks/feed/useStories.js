import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';

import { api } from '../../services/ApiService';
import { mapItems, refetchOvertaken } from '../../services/feed/postCache';
import { queryClient } from '../../services/QueryService';
import { useAccount } from '../useAccount';
import { usePagedQuery } from '../usePagedQuery';

const RECHECK_MS = 60_000;

/** Drops each story as it expires, with or without a connection. */
function useUnexpired(stories) {
  const [now, setNow] = useState(Date.now);
  const live = useMemo(() => stories.filter(({ expiresAt }) => Date.parse(expiresAt) > now), [stories, now]);
  useEffect(() => {
    if (live.length === 0) return;
    const untilNext = Date.parse(live.at(-1).expiresAt) - Date.now();
    const timer = setTimeout(() => setNow(Date.now()), Math.min(untilNext, RECHECK_MS));
    return () => clearTimeout(timer);
  }, [live]);
  return live;
}

/** A ring for each author, with their stories oldest first: one's own, then the unseen, then the seen. */
export function useStoryRings(scope) {
  const myId = useAccount()?.id;
  const refetchInterval = useIsFocused() && RECHECK_MS;
  const query = usePagedQuery(['stories', scope], '/stories', { scope, limit: 100 }, { refetchInterval });
  const stories = useUnexpired(query.items);

  const rings = useMemo(() => {
    const byAuthor = new Map();
    for (const story of stories) byAuthor.set(story.authorId, [story, ...(byAuthor.get(story.authorId) ?? [])]);
    const rank = ({ mine, seen }) => (mine ? 0 : seen ? 2 : 1);
    return [...byAuthor]
      .map(([id, own]) => ({
        id,
        author: own[0].author,
        stories: own,
        mine: id === myId,
        seen: own.every((story) => story.seen),
      }))
      .sort((one, other) => rank(one) - rank(other));
  }, [stories, myId]);
  return { query, rings };
}

async function markSeen(storyId) {
  const setSeen = (seen) =>
    queryClient.setQueriesData({ queryKey: ['stories'] }, (data) =>
      mapItems(data, (stories) => stories.map((story) => (story.id === storyId ? { ...story, seen } : story))),
    );
  setSeen(true);
  setSeen(
    await api.put(`/stories/${storyId}/view`).then(
      () => true,
      () => false,
    ),
  );
  refetchOvertaken(['stories']);
}

const slidesOf = (ring) =>
  (ring?.stories ?? []).flatMap((story) =>
    (story.media.length > 0 ? story.media : [null]).map((media) => ({ key: media?.id ?? story.id, story, media })),
  );

/** Walks the rail, as it stood on opening, from an author's first unseen story. No `slide` means it is over. */
export function useStoryPlayer(scope, firstAuthorId) {
  const { rings } = useStoryRings(scope);
  const slidesBy = (authorId) => slidesOf(rings.find(({ id }) => id === authorId));
  const openingSlide = (authorId) => slidesBy(authorId).find(({ story }) => !story.seen) ?? slidesBy(authorId)[0];

  const [authorIds] = useState(() => rings.map(({ id }) => id));
  const [key, setKey] = useState(() => openingSlide(firstAuthorId)?.key);
  const all = authorIds.flatMap(slidesBy);
  const position = all.findIndex((slide) => slide.key === key);
  const slide = all[position];

  const storyId = slide?.story.id;
  const [alreadySeen] = useState(() => new Set(all.filter(({ story }) => story.seen).map(({ story }) => story.id)));
  useEffect(() => {
    if (storyId && !alreadySeen.has(storyId)) markSeen(storyId);
  }, [storyId, alreadySeen]);

  return {
    slide,
    siblings: slidesBy(slide?.story.authorId),
    previous: () => position > 0 && setKey(all[position - 1].key),
    next() {
      const following = all[position + 1];
      const authorId = following?.story.authorId;
      setKey((authorId === slide.story.authorId ? following : openingSlide(authorId))?.key);
    },
  };
}
