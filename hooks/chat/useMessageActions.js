import * as Clipboard from 'expo-clipboard';
import { t } from 'i18next';

import { ChatService } from '../../services/chat/ChatService';
import { showError } from '../../services/ErrorService';
import { confirm, showToast } from '../../stores/overlayStore';

const actions = {
  retry: ({ clientId }) => ChatService.retry(clientId),
  discard: ({ clientId }) => ChatService.discard(clientId),

  /** Choosing the same reaction again takes it back. */
  react: ({ id, myReaction }, kind) => ChatService.react(id, kind === myReaction ? null : kind).catch(showError),

  async copy({ text }) {
    await Clipboard.setStringAsync(text);
    showToast(t('chat:message.copied'));
  },

  async deleteForEveryone({ id }) {
    const question = { title: t('chat:message.deleteTitle'), body: t('chat:message.deleteBody') };
    if (await confirm({ ...question, confirmLabel: t('delete'), destructive: true })) {
      await ChatService.deleteForEveryone(id).catch(showError);
    }
  },
};

export const useMessageActions = () => actions;
