import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRemovePlace } from '../../hooks/places/usePlaceForms';
import { useAccount } from '../../hooks/useAccount';
import { useGoBack } from '../../hooks/useGoBack';
import { MenuSheet } from '../MenuSheet';
import { ReportSheet } from '../moderation/ReportSheet';
import { RoundButton } from '../RoundButton';

export function PlaceMenuButton({ place, kind }) {
  const { t } = useTranslation('places');
  const navigation = useNavigation();
  const goBack = useGoBack();
  const remove = useRemovePlace(place);
  const moderator = useAccount()?.role === 'moderator';
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);
  const actions = [
    {
      icon: 'add-circle-outline',
      label: t('suggest.title'),
      onPress: () => navigation.navigate('SuggestPlace', { countryCode: place.countryCode }),
    },
    { icon: 'flag-outline', label: t('detail.report'), onPress: () => setSheet('report') },
    moderator && {
      icon: 'create-outline',
      label: t('detail.edit'),
      onPress: () => navigation.navigate('PlaceEditor', { placeId: place.id }),
    },
    moderator && { icon: 'trash-outline', label: t('editor.remove'), destructive: true, onPress: remove },
  ];
  return (
    <>
      <RoundButton kind={kind} icon="ellipsis-horizontal" label={t('detail.menu')} onPress={() => setSheet('menu')} />
      {sheet === 'menu' && <MenuSheet title={place.name} actions={actions} onClose={close} />}
      {sheet === 'report' && <ReportSheet targetType="place" targetId={place.id} onClose={close} onReported={goBack} />}
    </>
  );
}
