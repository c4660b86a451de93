import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { useEffect, useState } from 'react';

import { cancelBody, concernBody, joinBody, repeatBody } from '../../rules/plans';
import { api } from '../../services/ApiService';
import { refreshPlans } from '../../services/plans/ownPlans';
import { queryClient } from '../../services/QueryService';
import { showToast } from '../../stores/overlayStore';
import { useSchemaForm } from '../useSchemaForm';

/** A form in a sheet. A swipe closes a sheet without asking, so what was typed is there when it opens again. */
function useSheetForm(name, plan, { schema, blank, send, onDone }) {
  const [draftKey] = useState(['planDraft', name, plan.id]);
  const form = useSchemaForm(schema, queryClient.getQueryData(draftKey) ?? blank, async (values) => {
    await send(`/plans/${plan.id}`, values).catch((error) => {
      // The plan has changed under the sheet, as when its last seat has just gone.
      if (error.status === 409) refreshPlans();
      throw error;
    });
    await refreshPlans();
    queryClient.removeQueries({ queryKey: draftKey });
    onDone();
  });
  const { watch } = form;
  useEffect(() => watch((values) => queryClient.setQueryData(draftKey, values)).unsubscribe, [watch, draftKey]);
  return form;
}

export const useJoinForm = (plan, onDone) =>
  useSheetForm('join', plan, {
    schema: joinBody,
    blank: { note: '', unlisted: false },
    send: (path, body) => api.put(`${path}/${plan.full ? 'waitlist' : 'attendance'}`, body),
    onDone,
  });

export const useCancelForm = (plan, onDone) =>
  useSheetForm('cancel', plan, {
    schema: cancelBody,
    blank: { reason: '' },
    send: (path, body) => api.post(`${path}/cancel`, body),
    onDone,
  });

export const useConcernForm = (plan, onDone) =>
  useSheetForm('concern', plan, {
    schema: concernBody,
    blank: { note: '', aboutId: null },
    send: (path, body) => api.post(`${path}/concern`, body).then(() => showToast(t('plans:after.concernSent'))),
    onDone,
  });

export function useRepeatForm(plan, onDone) {
  const [clientId] = useState(randomUUID);
  async function send(path, { dates }) {
    const { items } = await api.post(`${path}/repeat`, { dates, clientId });
    showToast(t('plans:repeat.done', { count: items.length }));
  }
  return useSheetForm('repeat', plan, { schema: repeatBody, blank: { dates: [] }, send, onDone });
}
