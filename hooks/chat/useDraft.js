import { keepDraft, useDraftStore } from '../../stores/chat/draftStore';

/** Like `useState`, for text that outlives its screen and the app. */
export function useDraft(key) {
  return [useDraftStore((state) => state.drafts[key] ?? ''), (text) => keepDraft(key, text)];
}
