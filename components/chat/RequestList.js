import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useRequests } from '../../hooks/chat/useChatLists';
import { Banner } from '../Banner';
import { PagedList } from '../PagedList';
import { RequestCard } from './RequestCard';

// The key stops a recycled card from carrying an open sheet over to another request.
const renderCard = ({ item }) => <RequestCard key={item.id} request={item} />;

export function RequestList({ box }) {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const requests = useRequests(box);
  const received = box === 'in';
  return (
    <PagedList
      query={requests}
      renderItem={renderCard}
      header={
        received && requests.items.length > 0 && <Banner icon="shield-checkmark-outline" body={t('request.silent')} />
      }
      empty={{
        icon: received ? 'mail-open-outline' : 'paper-plane-outline',
        title: t(`request.empty.${box}.title`),
        body: t(`request.empty.${box}.body`),
        action: { label: t('findPeople'), onPress: () => navigation.navigate('People') },
      }}
    />
  );
}
