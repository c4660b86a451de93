import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { RoundButton } from '../RoundButton';

/** The header buttons that every tab has. */
export function MemberShortcuts({ kind }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <RoundButton
        kind={kind}
        icon="notifications-outline"
        label={t('notifications')}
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
