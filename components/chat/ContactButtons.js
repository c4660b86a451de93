import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useRequestActions } from '../../hooks/chat/useRequestActions';
import { Button } from '../Button';
import { Row } from '../Stack';
import { ChatRequestSheet } from './ChatRequestSheet';

const FRIEND_ICONS = {
  none: 'person-add-outline',
  sent: 'time-outline',
  received: 'checkmark',
  friends: 'people',
};
const CHAT_ICONS = {
  none: 'chatbubble-outline',
  sent: 'time-outline',
  received: 'mail-unread-outline',
  open: 'chatbubble',
};

/** The two ways to reach a member, each showing where it stands. */
export function ContactButtons({ member, relation }) {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const requests = useRequestActions();
  const [writing, setWriting] = useState(false);

  const friendActions = {
    none: () => requests.addFriend(member),
    sent: () => requests.withdraw(relation.friendRequestId, member),
    received: () => requests.accept(relation.friendRequestId),
    friends: () => requests.unfriend(member),
  };
  const openChat = () => navigation.navigate('Conversation', { conversationId: relation.conversationId });

  return (
    <Row wrap>
      <Button
        small
        kind="secondary"
        icon={FRIEND_ICONS[relation.friend]}
        label={t(`contact.friend.${relation.friend}`)}
        busy={requests.busy}
        onPress={friendActions[relation.friend]}
        style={styles.half}
      />
      <Button
        small
        kind={relation.chat === 'sent' ? 'secondary' : 'primary'}
        icon={CHAT_ICONS[relation.chat]}
        label={t(`contact.chat.${relation.chat}`)}
        onPress={relation.chat === 'none' ? () => setWriting(true) : openChat}
        style={styles.half}
      />
      {writing && <ChatRequestSheet member={member} onClose={() => setWriting(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, flexBasis: 120, minHeight: 48 } });
