import { useTranslation } from 'react-i18next';

import { ConversationList } from '../../components/chat/ConversationList';
import { RequestList } from '../../components/chat/RequestList';
import { RoundButton } from '../../components/RoundButton';
import { Segments } from '../../components/Segments';
import { TabScreen } from '../../components/TabScreen';
import { useCloseFollowing } from '../../hooks/chat/useChatLists';
import { useUnreadCounts } from '../../hooks/chat/useChatsBadge';

const BOXES = { requests: 'in', sent: 'out' };

export function ChatsScreen({ navigation, route }) {
  const { t } = useTranslation('chat');
  const unread = useUnreadCounts();
  useCloseFollowing();
  const segment = BOXES[route.params?.segment] ? route.params.segment : 'chats';
  const show = (chosen) => navigation.setParams({ segment: chosen });
  const options = [
    { value: 'chats', label: t('segments.chats'), count: unread.messages },
    { value: 'requests', label: t('segments.requests'), count: unread.requests },
    { value: 'sent', label: t('segments.sent') },
  ];

  return (
    <TabScreen
      title={t('common:tabs.chats')}
      actions={
        <RoundButton icon="people-outline" label={t('friends.title')} onPress={() => navigation.navigate('Friends')} />
      }
      header={<Segments options={options} value={segment} onChange={show} />}
    >
      {segment === 'chats' ? (
        <ConversationList waiting={unread.requests} onReview={() => show('requests')} />
      ) : (
        <RequestList key={segment} box={BOXES[segment]} />
      )}
    </TabScreen>
  );
}
