import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { t } from 'i18next';

import { api } from '../../services/ApiService';
import { refresh } from '../../services/QueryService';
import { showToast } from '../../stores/overlayStore';
import { usePagedQuery } from '../usePagedQuery';
import { useSchemaForm } from '../useSchemaForm';
import { useKeptDraft } from './useKeptDraft';

const RECOUNT_MS = 60_000;
// Evidence should not stay in memory once the console is closed.
const FORGETFUL = { gcTime: 0 };

export const useQueueCounts = () =>
  useQuery({
    queryKey: ['moderation', 'queues'],
    queryFn: () => api.get('/moderation/queues'),
    refetchInterval: RECOUNT_MS,
  });

export const useConsoleList = (path, query, options) =>
  usePagedQuery(['moderation', path, query], `/moderation/${path}`, query, { ...FORGETFUL, ...options });

export const useMemberSearch = (q) => useConsoleList('members', { q }, { placeholderData: keepPreviousData });

export const useMemberRecord = (memberId) =>
  useQuery({
    queryKey: ['moderation', 'record', memberId],
    queryFn: () => api.get(`/moderation/members/${memberId}`),
    ...FORGETFUL,
  });

export const refreshConsole = () => refresh('moderation');

async function act({ path, body }) {
  try {
    await api.post(`/moderation/${path}`, body);
  } catch (error) {
    // A colleague or the member got there first, so what is on show is out of date.
    if (error.status === 409) refreshConsole();
    throw error;
  }
  await refreshConsole();
  showToast(t('moderation:console.done'));
}

/** For an action that needs nothing typed. */
export const useQuickAction = () => useMutation({ mutationFn: act });

export function useActionForm({ path, schema, values }, onDone) {
  const form = useSchemaForm(schema, { reason: '', ...values }, save);
  const dropDraft = useKeptDraft(form, 'reason', path);

  async function save(body) {
    await act({ path, body });
    dropDraft();
    onDone();
  }
  return form;
}
