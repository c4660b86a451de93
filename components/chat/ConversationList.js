import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { space } from '../../constants/theme';
import { useConversations } from '../../hooks/chat/useChatLists';
import { useStrandedMessage } from '../../hooks/chat/useChatSignals';
import { Banner } from '../Banner';
import { EmptyCard } from '../EmptyCard';
import { PagedList } from '../PagedList';
import { ConversationRow } from './ConversationRow';

const renderRow = ({ item }) => <ConversationRow conversation={item} />;

export function ConversationList({ waiting, onReview }) {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const conversations = useConversations();
  const stranded = useStrandedMessage();

  const inbox = waiting > 0 && (
    <Banner
      icon="mail-unread-outline"
      title={t('request.inbox', { count: waiting })}
      action={{ label: t('request.review'), onPress: onReview }}
    />
  );
  const unsent = stranded && (
    <Banner
      kind="danger"
      icon="alert-circle-outline"
      title={t('list.unsent')}
      action={{
        label: t('list.show'),
        onPress: () => navigation.navigate('Conversation', { conversationId: stranded.conversationId }),
      }}
    />
  );
  const notices = (inbox || unsent) && (
    <>
      {unsent}
      {inbox}
    </>
  );
  const onlyTheGroup = conversations.items.length === 1 && {
    ListFooterComponentStyle: styles.footer,
    ListFooterComponent: (
      <EmptyCard
        icon="chatbubbles-outline"
        title={t('list.alone.title')}
        body={t('list.alone.body')}
        action={{ label: t('findPeople'), onPress: () => navigation.navigate('People') }}
      />
    ),
  };
  return <PagedList reorders query={conversations} header={notices} renderItem={renderRow} {...onlyTheGroup} />;
}

const styles = StyleSheet.create({ footer: { paddingTop: space.md } });
