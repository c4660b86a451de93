import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { size, space } from '../../../constants/theme';
import { useTypists } from '../../../hooks/chat/useChatSignals';
import { useOpenSubject } from '../../../hooks/chat/useOpenSubject';
import { describeTyping, nameConversation } from '../../../utils/chat';
import { AppText } from '../../AppText';
import { Row, Stack } from '../../Stack';
import { Touchable } from '../../Touchable';
import { ConversationAvatar } from '../ConversationAvatar';
import { ConversationName } from '../ConversationName';

export const ThreadTitle = memo(function ThreadTitle({ conversation }) {
  const { t } = useTranslation('chat');
  const { id, kind, member } = conversation;
  const typing = describeTyping(useTypists(id), kind);
  const open = useOpenSubject(conversation);
  const hints = { direct: member && `@${member.username}`, group: t('communityHint'), plan: t('planHint') };

  const Frame = open ? Touchable : Row;
  return (
    <Frame style={styles.title} {...(open && { role: 'link', label: nameConversation(conversation), onPress: open })}>
      <ConversationAvatar conversation={conversation} size={40} />
      <Stack grow gap="none">
        <ConversationName conversation={conversation} />
        <AppText variant="caption" tone={typing ? 'accentText' : 'faint'} numberOfLines={1}>
          {typing ?? hints[kind]}
        </AppText>
      </Stack>
    </Frame>
  );
});

const styles = StyleSheet.create({
  title: { minHeight: size.touch, flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
