import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { useState } from 'react';

import { placeCommentForm } from '../../rules/places';
import { api } from '../../services/ApiService';
import { refresh } from '../../services/QueryService';
import { confirm } from '../../stores/overlayStore';
import { useSchemaForm } from '../useSchemaForm';
import { usePlaceChange } from './usePlace';

const BLANK = { rating: null, text: '' };

/** With stars it is the member's one rating; without, one more comment. */
export function usePlaceCommentForm(placeId) {
  const [clientId, setClientId] = useState(randomUUID);
  return useSchemaForm(placeCommentForm, BLANK, async ({ rating, text }, { reset }) => {
    await (rating
      ? api.put(`/places/${placeId}/rating`, { rating, text })
      : api.post(`/places/${placeId}/comments`, { clientId, text }));
    setClientId(randomUUID());
    reset(BLANK);
    refresh('places');
  });
}

export function useDeletePlaceComment() {
  const { mutate } = usePlaceChange(({ id, placeId }) => api.delete(`/places/${placeId}/comments/${id}`));
  return async (comment) => {
    if (await confirm({ title: t('places:comments.deleteTitle'), confirmLabel: t('delete'), destructive: true }))
      mutate(comment);
  };
}
