import { useTranslation } from 'react-i18next';

import { FriendRow } from '../../components/chat/FriendRow';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useFriends } from '../../hooks/chat/useChatLists';

const renderRow = ({ item }) => <FriendRow key={item.id} friend={item} />;

export function FriendsScreen({ navigation }) {
  const { t } = useTranslation('chat');
  return (
    <Screen title={t('friends.title')}>
      <PagedList
        query={useFriends()}
        renderItem={renderRow}
        empty={{
          icon: 'people-outline',
          title: t('friends.empty.title'),
          body: t('friends.empty.body'),
          action: { label: t('findPeople'), onPress: () => navigation.popTo('Home', { screen: 'People' }) },
        }}
      />
    </Screen>
  );
}
