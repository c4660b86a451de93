import { createContext, use } from 'react';

/** Lets a screen follow the scrolling of its body, however deep that lies. */
export const ScrollWatcher = createContext();

/** Props for the body's scroll view. */
export function useScrollWatcher() {
  const onScroll = use(ScrollWatcher);
  return onScroll && { onScroll, scrollEventThrottle: 16 };
}
