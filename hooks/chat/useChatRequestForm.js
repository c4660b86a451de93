import { t } from 'i18next';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { firstMessage } from '../../rules/requests';
import { api } from '../../services/ApiService';
import { refreshContacts } from '../../services/chat/contacts';
import { keepDraft, useDraftStore } from '../../stores/chat/draftStore';
import { showToast } from '../../stores/overlayStore';
import { useSchemaForm } from '../useSchemaForm';

const schema = z.object({ firstMessage });

/** The first message is kept as a draft, so closing the sheet loses nothing. */
export function useChatRequestForm(member, onSent) {
  const form = useSchemaForm(schema, { firstMessage: useDraftStore.getState().drafts[member.id] ?? '' }, send);

  async function send(values) {
    await api.post('/requests', { kind: 'chat', toId: member.id, ...values });
    keepDraft(member.id, '');
    await refreshContacts();
    showToast(t('chat:ask.done'));
    onSent();
  }

  const typed = useWatch({ control: form.control, name: 'firstMessage' });
  useEffect(() => keepDraft(member.id, typed), [member.id, typed]);
  return form;
}
