import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { space } from '../../constants/theme';
import { useRequestActions } from '../../hooks/chat/useRequestActions';
import { useBlock } from '../../hooks/people/useBlock';
import { formatDate } from '../../utils/time';
import { Card } from '../Card';
import { MemberRow } from '../MemberRow';
import { MenuSheet } from '../MenuSheet';
import { RoundButton } from '../RoundButton';
import { Row } from '../Stack';
import { ChatRequestSheet } from './ChatRequestSheet';

export function FriendRow({ friend }) {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const { unfriend } = useRequestActions();
  const block = useBlock();
  const [sheet, setSheet] = useState(null);
  const { displayName: name, conversationId } = friend;
  const close = () => setSheet(null);

  return (
    <Card style={styles.card}>
      <MemberRow member={friend} avatarSize={44} detail={t('friends.since', { date: formatDate(friend.friendsSince) })}>
        <Row gap="none">
          <RoundButton
            icon={conversationId ? 'chatbubble' : 'chatbubble-outline'}
            label={t(conversationId ? 'friends.message' : 'friends.ask', { name })}
            onPress={() => (conversationId ? navigation.navigate('Conversation', { conversationId }) : setSheet('ask'))}
          />
          <RoundButton
            kind="plain"
            icon="ellipsis-horizontal"
            label={t('friends.more', { name })}
            onPress={() => setSheet('menu')}
          />
        </Row>
      </MemberRow>
      {sheet === 'ask' && <ChatRequestSheet member={friend} onClose={close} />}
      {sheet === 'menu' && (
        <MenuSheet
          title={name}
          onClose={close}
          actions={[
            { icon: 'person-remove-outline', label: t('unfriend.action'), onPress: () => unfriend(friend) },
            { icon: 'ban-outline', label: t('common:block'), destructive: true, onPress: () => block(friend) },
          ]}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: space.md, paddingRight: 0 } });
