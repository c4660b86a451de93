import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useMutualFriends } from '../../hooks/people/useMember';
import { MemberRow } from '../MemberRow';
import { PagedList } from '../PagedList';
import { Sheet } from '../Sheet';

export function MutualFriendsSheet({ memberId, onClose }) {
  const { t } = useTranslation('people');
  const navigation = useNavigation();
  const friends = useMutualFriends(memberId);

  function open({ id }) {
    onClose();
    navigation.push('Member', { memberId: id });
  }

  return (
    <Sheet tall title={t('profile.mutualTitle')} onClose={onClose}>
      <PagedList
        query={friends}
        contentContainerStyle={null}
        renderItem={({ item }) => <MemberRow member={item} onPress={() => open(item)} />}
      />
    </Sheet>
  );
}
