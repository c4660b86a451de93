import { t } from 'i18next';

import { ChatService } from '../../services/chat/ChatService';
import { showToast } from '../../stores/overlayStore';
import { nameConversation } from '../../utils/chat';

export const useSharePlan = (planId) => (conversation) => {
  ChatService.send(conversation.id, { planId });
  showToast(t('chat:share.done', { name: nameConversation(conversation) }));
};
