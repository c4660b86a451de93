import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useUnreadNotifications } from '../../hooks/people/useNotifications';
import { RoundButton } from '../RoundButton';

/** The header buttons that every tab has. */
export function MemberShortcuts({ kind }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnreadNotifications();
  return (
    <>
      <RoundButton
        kind={kind}
        icon="notifications-outline"
        label={count > 0 ? t('withNew', { name: t('notifications'), count }) : t('notifications')}
        count={count}
        onPress={() => navigation.navigate('Notifications')}
      />
      <RoundButton
        kind={kind}
        icon="person-outline"
        label={t('myProfile')}
        onPress={() => navigation.navigate('MyProfile')}
      />
    </>
  );
}
