import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useReadMarks } from './useReadMarks';

const AT_END_POINTS = 40;
const AWAY_POINTS = 240;

/** Where the list stands and what that means: read marks, the way back to the latest, and where it opens. */
export function useThreadScroll(thread, rows, list) {
  const { conversation, fresh } = thread;
  const [drawn, setDrawn] = useState(false);
  const [away, setAway] = useState(false);
  const [lastSeenKey, setLastSeenKey] = useState(null);
  const dragged = useRef(false);
  const atEnd = useRef(true);
  const height = useRef(0);
  const animated = !useReducedMotion();

  const seen = rows.slice(0, rows.findIndex(({ key }) => key === lastSeenKey) + 1);
  useReadMarks(thread, seen.findLast(({ message }) => message.id)?.message);

  function scrollTo(matches, options) {
    const index = rows.findIndex(matches);
    if (index >= 0) list.current?.scrollToIndex({ index, ...options });
  }
  const toLatest = () => list.current?.scrollToEnd({ animated: false });

  const openAtNew = useEffectEvent(() => {
    const top = list.current.getFirstVisibleIndex();
    if (!dragged.current && top > 0) scrollTo((row, index) => row.startsNew && index <= top, { viewPosition: 0.15 });
  });
  useEffect(() => {
    if (!drawn || !fresh) return;
    // The list first finishes its own move to the bottom.
    const timer = setTimeout(openAtNew, 150);
    return () => clearTimeout(timer);
  }, [drawn, fresh]);

  const justWritten = rows.at(-1)?.status === 'sending' && rows.at(-1).key;
  const showWritten = useEffectEvent(toLatest);
  useEffect(() => {
    if (justWritten) showWritten();
  }, [justWritten]);

  return {
    away,
    toLatest,
    /** The keyboard or a growing input must not cover the message being answered. */
    onFrameLayout({ nativeEvent: { layout } }) {
      if (atEnd.current && layout.height > 0 && layout.height < height.current) toLatest();
      height.current = layout.height;
    },
    toMessage: (id) => scrollTo(({ message }) => message.id === id, { viewPosition: 0.3, animated }),
    unreadBelow: rows.filter(({ mine, message }) => !mine && message.seq > conversation?.readSeq).length,
    listProps: {
      onLoad: () => setDrawn(true),
      onScrollBeginDrag: () => void (dragged.current = true),
      onViewableItemsChanged: useCallback(({ viewableItems }) => setLastSeenKey(viewableItems.at(-1)?.item?.key), []),
      onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
        const below = contentSize.height - contentOffset.y - layoutMeasurement.height;
        atEnd.current = below < AT_END_POINTS + Math.max(height.current - layoutMeasurement.height, 0);
        setAway(below > AWAY_POINTS);
      },
    },
  };
}
