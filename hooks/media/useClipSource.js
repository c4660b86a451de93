import { useMediaSource } from '../useMediaSource';

/** A phone's player sends our headers itself, and streams. */
export const useClipSource = (url) => ({ source: useMediaSource(url) });
