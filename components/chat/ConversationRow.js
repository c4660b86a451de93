import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { space } from '../../constants/theme';
import { useTypists, useUnsent } from '../../hooks/chat/useChatSignals';
import { useDraft } from '../../hooks/chat/useDraft';
import { useAccount } from '../../hooks/useAccount';
import { describeTyping, nameConversation, nameOf, summariseMessage } from '../../utils/chat';
import { formatAge } from '../../utils/time';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { CountBadge } from '../CountBadge';
import { Row, Stack } from '../Stack';
import { ConversationAvatar } from './ConversationAvatar';
import { ConversationName } from './ConversationName';

/** The one line that matters most about a conversation, and its tone. */
function usePreview({ id, kind, state, unread, lastMessage }) {
  const { t } = useTranslation('chat');
  const myId = useAccount()?.id;
  const [draft] = useDraft(id);
  const typing = describeTyping(useTypists(id), kind);
  const unsent = useUnsent(id);

  if (unsent.some(({ failure }) => failure)) return [t('list.unsent'), 'danger'];
  if (state !== 'open') return [t(`list.states.${state}`), 'faint'];
  if (typing) return [typing, 'accentText'];
  if (unsent.length > 0) return [t('list.sending'), 'faint'];
  if (draft && !unread) return [t('list.draft', { text: draft }), 'accentText'];
  if (!lastMessage) return [t(kind === 'group' ? 'communityHint' : 'list.quiet'), 'faint'];

  const text = summariseMessage(lastMessage);
  const name = lastMessage.senderId === myId ? t('you') : kind !== 'direct' && nameOf(lastMessage.sender);
  return [name ? t('list.from', { name, text }) : text, unread ? 'text' : 'faint'];
}

export function ConversationRow({ conversation }) {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const { id, unread, muted, lastMessage } = conversation;
  const [preview, tone] = usePreview(conversation);
  const spoken = [
    nameConversation(conversation),
    unread && t('list.unread', { count: unread }),
    muted && t('list.muted'),
  ];

  return (
    <Card
      label={[...spoken, preview].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Conversation', { conversationId: id })}
      style={styles.card}
    >
      <ConversationAvatar conversation={conversation} size={52} />
      <Stack grow gap="xs">
        <Row>
          <Stack grow>
            <ConversationName conversation={conversation} />
          </Stack>
          {lastMessage && (
            <AppText variant="caption" tone={unread ? 'accentText' : 'faint'}>
              {formatAge(lastMessage.createdAt)}
            </AppText>
          )}
        </Row>
        <Row>
          <AppText variant={unread ? 'strong' : 'body'} tone={tone} numberOfLines={1} style={styles.preview}>
            {preview}
          </AppText>
          <CountBadge count={unread} />
        </Row>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.md },
  preview: { flex: 1 },
});
