import { createAccountStore } from '../accountStores';

/** Unsent text, by conversation or, for a chat request, by the member it is meant for. */
export const useDraftStore = createAccountStore('chatDrafts', { drafts: {} });

export function keepDraft(key, text) {
  const { [key]: _replaced, ...others } = useDraftStore.getState().drafts;
  useDraftStore.setState({ drafts: text ? { ...others, [key]: text } : others });
}
