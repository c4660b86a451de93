import { t } from 'i18next';

import { reportBody } from '../../rules/reports';
import { api } from '../../services/ApiService';
import { refreshEverything } from '../../services/QueryService';
import { showToast } from '../../stores/overlayStore';
import { useSchemaForm } from '../useSchemaForm';
import { useKeptDraft } from './useKeptDraft';

const formSchema = reportBody.omit({ targetType: true, targetId: true });

/** The report form. `send(reason)` files it in one tap. */
export function useReport({ targetType, targetId }, onDone) {
  const form = useSchemaForm(formSchema, { note: '', alsoBlock: false }, file);
  const dropDraft = useKeptDraft(form, 'note', targetId);

  async function file(report) {
    await api.post('/reports', { ...report, targetType, targetId });
    dropDraft();
    onDone(report);
    showToast(t(report.alsoBlock ? 'moderation:report.sentAndBlocked' : 'moderation:report.sent'));
    refreshEverything();
  }

  function send(reason) {
    form.setValue('reason', reason);
    return form.submit();
  }
  return { form, send };
}
