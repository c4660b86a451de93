import { keepPreviousData, useMutation } from '@tanstack/react-query';
import { t } from 'i18next';
import { useState } from 'react';

import { newGif } from '../../rules/media';
import { api } from '../../services/ApiService';
import { UploadService } from '../../services/media/UploadService';
import { refresh } from '../../services/QueryService';
import { confirm, showToast } from '../../stores/overlayStore';
import { usePagedQuery } from '../usePagedQuery';
import { useSchemaForm } from '../useSchemaForm';
import { useSearchTerm } from '../useSearchTerm';

const gifWords = newGif.omit({ mediaId: true });

export function useGifSearch() {
  const [words, setWords] = useState('');
  const q = useSearchTerm(words);
  const query = usePagedQuery(['gifs', q], '/gifs', { q, limit: 24 }, { placeholderData: keepPreviousData });
  return { words, setWords, query };
}

export const useNewGifForm = (local, onAdded) =>
  useSchemaForm(gifWords, { title: '', keywords: '' }, async (words) => {
    const { id: mediaId } = await UploadService.upload(local);
    await api.post('/gifs', { ...words, mediaId });
    await Promise.all([refresh('gifs'), UploadService.discard(local)]);
    showToast(t('media:gifs.added'));
    onAdded();
  });

export function useRetireGif() {
  const { mutate } = useMutation({ mutationFn: (id) => api.delete(`/gifs/${id}`), onSuccess: () => refresh('gifs') });
  return async ({ id, title }) => {
    const question = { title: t('media:gifs.retireTitle', { title }), body: t('media:gifs.retireBody') };
    if (await confirm({ ...question, confirmLabel: t('remove'), destructive: true })) mutate(id);
  };
}
