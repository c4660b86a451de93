import { useQuery } from '@tanstack/react-query';
import { t } from 'i18next';
import { useEffect, useState } from 'react';

import { EMPTY_POST, hasContent, mediaFits, PHOTOS_MAX, postPatch } from '../../rules/posts';
import { api } from '../../services/ApiService';
import { showError } from '../../services/ErrorService';
import {
  addDraftMedia,
  changeDraft,
  discardFiles,
  removeDraftMedia,
  takeDraft,
  useDraftStore,
} from '../../services/feed/drafts';
import { PostOutbox } from '../../services/feed/PostOutbox';
import { confirm, showToast } from '../../stores/overlayStore';
import { useMediaPicker } from '../media/useMediaPicker';
import { usePlaceIndex } from '../places/usePlaceIndex';
import { usePostActions } from './usePostActions';

const descriptionsOf = ({ media }) => media.map(({ description }) => description);

/** What is wrong with a draft, by field, by the server's own rules. */
function faultsOf(draft) {
  const { error } = postPatch.safeParse({ text: draft.text, mediaDescriptions: descriptionsOf(draft) });
  const faults = Object.fromEntries(error?.issues.map(({ path, message }) => [path[0], message]) ?? []);
  if (!hasContent({ ...draft, text: draft.text.trim(), mediaIds: draft.media })) faults.text = EMPTY_POST;
  if (draft.media.length > 0 && !draft.consent) faults.consent = t('feed:composer.consentNeeded');
  return faults;
}

/** Faults show from the first attempt to send. `check` says whether there are none. */
function useFaults(draft) {
  const [submitCount, setSubmitCount] = useState(0);
  const faults = faultsOf(draft);
  function check() {
    setSubmitCount(submitCount + 1);
    const [first] = Object.keys(faults);
    if (first) showToast(first === 'consent' ? faults.consent : t('checkFields'));
    return !first;
  }
  return { faults: submitCount > 0 ? faults : {}, submitCount, check };
}

async function discard() {
  const question = { title: t('feed:composer.discardTitle'), confirmLabel: t('feed:composer.discard') };
  if (await confirm({ ...question, icon: 'trash-outline', destructive: true })) await discardFiles(takeDraft());
}

/** The one draft, which outlives the screen. The params say what the member came to share. */
export function useComposer({ placeId, planId, isStory }) {
  const draft = useDraftStore((state) => state.draft);
  const { faults, submitCount, check } = useFaults(draft);
  const pick = useMediaPicker();
  const place = usePlaceIndex().places?.find(({ id }) => id === placeId);
  const { data: plan } = useQuery({
    queryKey: ['plans', 'inDraft', draft.planId],
    queryFn: () => api.get(`/plans/${draft.planId}`),
    enabled: Boolean(draft.planId),
  });

  useEffect(() => {
    // A story that has been begun must not quietly become a post that stays.
    const { text, media } = useDraftStore.getState().draft;
    if (isStory || (text === '' && media.length === 0)) changeDraft({ isStory: Boolean(isStory) });
    if (planId) changeDraft({ planId, isStory: false });
  }, [isStory, planId]);
  useEffect(() => {
    if (place) changeDraft({ place: { id: place.id, name: place.name } });
  }, [place]);

  const locals = draft.media.map(({ local }) => local);
  async function addMedia(source, kinds) {
    const picked = await pick({ source, kinds, limit: PHOTOS_MAX - locals.length });
    const fitting = picked.reduce((kept, next) => (mediaFits([...locals, ...kept, next]) ? [...kept, next] : kept), []);
    if (fitting.length < picked.length) showToast(t('feed:composer.mediaLimit', { count: PHOTOS_MAX }));
    if (fitting.length > 0) await addDraftMedia(fitting).catch(showError);
  }

  return {
    draft,
    plan,
    faults,
    submitCount,
    discard,
    addMedia,
    change: changeDraft,
    removeMedia: removeDraftMedia,
    hasRoom: mediaFits([...locals, { kind: 'photo' }]),
    /** Says whether the post was queued. */
    send() {
      if (!check()) return false;
      PostOutbox.add(takeDraft());
      return true;
    },
  };
}

/** A post that has been shared, in the shape of a draft. */
export function usePostEditor(post) {
  const { save } = usePostActions();
  const [changes, setChanges] = useState({});
  const [status, setStatus] = useState('editing');
  const draft = { ...post, consent: true, ...changes };
  const { faults, submitCount, check } = useFaults(draft);

  async function send() {
    if (!check()) return;
    setStatus('saving');
    const { text, audience, nudity, allowComments, allowReposts, place } = draft;
    const fields = { text, audience, nudity, allowComments, allowReposts };
    try {
      await save(post, { ...fields, placeId: place?.id ?? null, mediaDescriptions: descriptionsOf(draft) });
      setStatus('saved');
    } catch (error) {
      setStatus('editing');
      showError(error);
    }
  }

  return {
    draft,
    faults,
    submitCount,
    status,
    send,
    change: (more) => setChanges((earlier) => ({ ...earlier, ...more })),
    unsaved: status !== 'saved' && Object.keys(changes).length > 0,
  };
}
