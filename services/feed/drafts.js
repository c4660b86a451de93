import { randomUUID } from 'expo-crypto';

import { createDraftStore, EMPTY_DRAFT } from '../../stores/feed/feedStores';
import { UploadService } from '../media/UploadService';

export const discardFiles = ({ media }) => Promise.all(media.map(({ local }) => UploadService.discard(local)));

export const useDraftStore = createDraftStore(({ draft }) => discardFiles(draft));

export const changeDraft = (changes) => useDraftStore.setState(({ draft }) => ({ draft: { ...draft, ...changes } }));

const draftMedia = () => useDraftStore.getState().draft.media;

export async function addDraftMedia(picked) {
  const kept = await Promise.all(picked.map((local) => UploadService.keep(local)));
  const added = kept.map((local) => ({ key: randomUUID(), local, description: '' }));
  // The confirmation was given for the earlier pictures only.
  changeDraft({ media: [...draftMedia(), ...added], consent: false });
}

export function removeDraftMedia(item) {
  changeDraft({ media: draftMedia().filter(({ key }) => key !== item.key) });
  return UploadService.discard(item.local);
}

/** Empties the draft and hands it over, with its files. */
export function takeDraft() {
  const { draft } = useDraftStore.getState();
  useDraftStore.setState({ draft: EMPTY_DRAFT });
  return draft;
}

export const keepCommentDraft = (postId, text) =>
  useDraftStore.setState(({ comments: { [postId]: _replaced, ...others } }) => ({
    comments: text ? { ...others, [postId]: text } : others,
  }));
