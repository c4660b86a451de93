import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useStanding } from '../../hooks/moderation/useStanding';
import { Banner } from '../Banner';

/** For a member's own profile. It shows only once a moderator has decided something against them. */
export function StandingCard() {
  const { t } = useTranslation('moderation');
  const navigation = useNavigation();
  const count = useStanding().items.filter(({ state }) => state !== 'overturned').length;
  if (count === 0) return null;
  return (
    <Banner
      kind="warning"
      icon="warning-outline"
      title={t('standing.card', { count })}
      action={{ label: t('standing.read'), onPress: () => navigation.navigate('Standing') }}
    />
  );
}
