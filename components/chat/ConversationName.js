import { useTranslation } from 'react-i18next';

import { nameConversation } from '../../utils/chat';
import { Icon } from '../Icon';
import { MemberName } from '../MemberName';
import { Row } from '../Stack';

export function ConversationName({ conversation }) {
  const { t } = useTranslation('chat');
  return (
    <Row gap="xs">
      <MemberName member={{ ...conversation.member, displayName: nameConversation(conversation) }} />
      {conversation.muted && <Icon name="notifications-off-outline" size={15} tone="faint" label={t('list.muted')} />}
    </Row>
  );
}
