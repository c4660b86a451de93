import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius } from '../../constants/theme';
import { openDirections } from '../../hooks/places/usePlace';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Card } from '../Card';
import { PlaceMap } from './PlaceMap';

export function GettingThereCard({ place }) {
  const { t } = useTranslation('places');
  return (
    <Card title={t('detail.where')}>
      <View style={styles.map}>
        <PlaceMap place={place} />
      </View>
      {!place.confirmed && <Banner kind="warning" title={t('detail.approximate')} body={t('detail.checkFirst')} />}
      <Button kind="secondary" icon="navigate" label={t('detail.directions')} onPress={() => openDirections(place)} />
    </Card>
  );
}

const styles = StyleSheet.create({ map: { height: 150, overflow: 'hidden', borderRadius: radius.md } });
