import { useQuery } from '@tanstack/react-query';

import { appealBody } from '../../rules/moderation';
import { api } from '../../services/ApiService';
import { refresh } from '../../services/QueryService';
import { usePagedQuery } from '../usePagedQuery';
import { useSchemaForm } from '../useSchemaForm';
import { useKeptDraft } from './useKeptDraft';

const RECHECK_MS = 30_000;

/** Decisions about the signed-in member, newest first. */
export const useStanding = () => usePagedQuery(['standing'], '/me/sanctions');

/** A suspended member has no socket, so the app has to ask whether anything has changed. */
export function useSuspensionWatch() {
  useQuery({
    queryKey: ['suspension-watch'],
    queryFn: () => refresh('me', 'standing').then(() => null),
    refetchInterval: RECHECK_MS,
  });
}

export function useAppealForm(sanctionId, onDone) {
  const form = useSchemaForm(appealBody, { text: '' }, send);
  const dropDraft = useKeptDraft(form, 'text', sanctionId);

  async function send(appeal) {
    await api.post(`/me/sanctions/${sanctionId}/appeal`, appeal);
    dropDraft();
    await refresh('standing');
    onDone();
  }
  return form;
}
