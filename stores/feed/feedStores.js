import { create } from 'zustand';

import { createAccountStore } from '../accountStores';

export const EMPTY_DRAFT = {
  text: '',
  // Each is `{key, local, description}`.
  media: [],
  place: null,
  planId: null,
  isStory: false,
  audience: 'members',
  nudity: false,
  consent: false,
  allowComments: true,
  allowReposts: true,
};

/** The post being written, and unsent comments by post id. */
export const createDraftStore = (onWipe) =>
  createAccountStore('postDraft', { draft: EMPTY_DRAFT, comments: {} }, { onWipe });

/** Posts that have not reached the server, oldest first. Each is `{id, draft, failure}`. */
export const createOutboxStore = (onWipe) =>
  createAccountStore('postOutbox', { items: [] }, { countUnsent: ({ items }) => items.length, onWipe });

/** The queued post that is being sent now, and how much of it has gone. */
export const useSendingStore = create(() => ({ id: null, progress: 0 }));
