import { useTranslation } from 'react-i18next';

import { useNearby } from '../../hooks/people/useNearby';
import { EmptyCard } from '../EmptyCard';
import { ScrollBody } from '../ScrollBody';

/** Stands in for the Nearby list until the member has chosen to be in it. */
export function NearbyInvitation() {
  const { t } = useTranslation('people');
  const { locating, switchOn } = useNearby();
  return (
    <ScrollBody>
      <EmptyCard
        icon="navigate-circle-outline"
        title={t('nearby.offTitle')}
        body={t('nearby.offBody')}
        action={{ label: t('nearby.switchOn'), busy: locating, onPress: switchOn }}
      />
    </ScrollBody>
  );
}
