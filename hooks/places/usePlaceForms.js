import { t } from 'i18next';
import { useEffect, useEffectEvent, useState } from 'react';

import { placeEditorForm, suggestionBody } from '../../rules/places';
import { api } from '../../services/ApiService';
import { refresh } from '../../services/QueryService';
import { confirm, showToast } from '../../stores/overlayStore';
import { useGoBack } from '../useGoBack';
import { useLeaveGuard } from '../useLeaveGuard';
import { useSchemaForm } from '../useSchemaForm';
import { usePlaceChange } from './usePlace';

/** A form that is a screen of its own: it asks before losing what was typed, and closes once saved. */
function useFormScreen(schema, defaults, save, thanks) {
  const [saved, setSaved] = useState(false);
  const leave = useEffectEvent(useGoBack());
  const form = useSchemaForm(schema, defaults, async (values) => {
    await save(values);
    showToast(thanks);
    refresh('places', 'moderation');
    setSaved(true);
  });
  useLeaveGuard(form.formState.isDirty && !saved);
  useEffect(() => {
    if (saved) leave();
  }, [saved]);
  return form;
}

export const useSuggestionForm = (countryCode) =>
  useFormScreen(
    suggestionBody,
    { name: '', type: null, countryCode, description: '' },
    (suggestion) => api.post('/places', suggestion),
    t('places:suggest.sent'),
  );

/** Saving a suggestion also approves it. */
export function usePlaceEditorForm(place) {
  const { name = '', type = null, description = '', countryCode, lat, lng, status } = place ?? {};
  const confirmed = !place || status === 'pending' || place.confirmed;
  const defaults = {
    name,
    type,
    description,
    countryCode,
    confirmed,
    timeZone: '',
    lat: String(lat ?? ''),
    lng: String(lng ?? ''),
  };

  async function save(values) {
    if (!place) return api.post('/places', values);
    await api.patch(`/places/${place.id}`, values);
    if (status === 'pending') await api.post(`/moderation/places/${place.id}/decision`, { action: 'approve' });
  }
  return useFormScreen(placeEditorForm, defaults, save, t('places:editor.saved'));
}

export function useRemovePlace({ id, name }) {
  const { mutate } = usePlaceChange(() => api.delete(`/places/${id}`));
  const question = {
    title: t('places:editor.removeTitle', { name }),
    body: t('places:editor.removeBody'),
    confirmLabel: t('remove'),
    destructive: true,
  };
  return async () => (await confirm(question)) && mutate();
}
