import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '../../components/Banner';
import { EmptyCard } from '../../components/EmptyCard';
import { FloatingButton } from '../../components/FloatingButton';
import { OfflineBanner } from '../../components/OfflineBanner';
import { MemberShortcuts } from '../../components/people/MemberShortcuts';
import { PlacePager } from '../../components/places/PlacePager';
import { PlacePickerSheet } from '../../components/places/PlacePickerSheet';
import { ScopeChip } from '../../components/places/ScopeChip';
import { QueryStatus } from '../../components/QueryStatus';
import { Row, Stack } from '../../components/Stack';
import { size, space } from '../../constants/theme';
import { usePlaceFeed } from '../../hooks/places/usePlaceFeed';

export function PlacesScreen({ navigation }) {
  const { t } = useTranslation('places');
  const { top } = useSafeAreaInsets();
  const { all, places, query, scope, choose, position, enable, needsLocation } = usePlaceFeed();
  const [searching, setSearching] = useState(false);
  const suggest = () => navigation.navigate('SuggestPlace', { countryCode: scope.length === 2 ? scope : undefined });

  return (
    <Stack grow>
      {places?.length > 0 && <PlacePager key={scope} places={places} position={position} />}
      <View style={[styles.overlay, { paddingTop: top + space.md }]}>
        <Row style={styles.inset}>
          <Stack grow style={styles.through}>
            <ScopeChip scope={scope} places={all} onChoose={choose} />
          </Stack>
          <MemberShortcuts kind="onPhoto" />
        </Row>
        <OfflineBanner />
        <Stack style={[styles.inset, styles.notices]}>
          {needsLocation && places && (
            <Banner
              icon="navigate-outline"
              title={t('location.bannerTitle')}
              body={t('location.bannerBody')}
              action={{ label: t('location.enable'), onPress: enable }}
            />
          )}
          {!places && <QueryStatus query={query} />}
          {places?.length === 0 && (
            <EmptyCard
              icon="map-outline"
              title={t('empty.title')}
              body={t('empty.body')}
              action={{ label: t('suggest.title'), onPress: suggest }}
            />
          )}
        </Stack>
      </View>
      {all && <FloatingButton icon="search" label={t('picker.search')} onPress={() => setSearching(true)} />}
      {searching && (
        <PlacePickerSheet
          title={t('picker.find')}
          onPick={({ id }) => navigation.navigate('Place', { placeId: id })}
          onClose={() => setSearching(false)}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  overlay: { width: '100%', maxWidth: size.column, alignSelf: 'center', pointerEvents: 'box-none' },
  through: { pointerEvents: 'box-none' },
  inset: { paddingHorizontal: space.gutter, pointerEvents: 'box-none' },
  notices: { paddingTop: space.md },
});
