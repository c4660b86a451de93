import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { HeroScreen } from '../../components/HeroScreen';
import { MediaCarousel } from '../../components/media/MediaCarousel';
import { OfflineBanner } from '../../components/OfflineBanner';
import { DropInBar, DropInsCard } from '../../components/places/DropIns';
import { GalleryCard } from '../../components/places/GalleryCard';
import { GettingThereCard } from '../../components/places/GettingThereCard';
import { PlaceArt } from '../../components/places/PlaceArt';
import { PlaceCommentsCard } from '../../components/places/PlaceCommentsCard';
import { PlaceMenuButton } from '../../components/places/PlaceMenuButton';
import { PlaceSummary } from '../../components/places/PlaceSummary';
import { PlacePlans } from '../../components/plans/PlacePlans';
import { QueryStatus } from '../../components/QueryStatus';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { space } from '../../constants/theme';
import { usePlace } from '../../hooks/places/usePlace';

export function PlaceScreen({ route }) {
  const { t } = useTranslation('places');
  const query = usePlace(route.params.placeId);
  const height = Math.round(useWindowDimensions().height * 0.4);
  const place = query.data;

  if (place?.status !== 'published') {
    return (
      <Screen title={t('detail.title')}>
        <ScrollBody>{place ? <PlaceSummary place={place} /> : <QueryStatus query={query} />}</ScrollBody>
      </Screen>
    );
  }

  const pictured = place.media.length > 0;
  return (
    <HeroScreen title={place.name} actions={(kind) => <PlaceMenuButton kind={kind} place={place} />}>
      <ScrollBody>
        <View style={styles.hero}>
          {pictured ? (
            <MediaCarousel active media={place.media} height={height} />
          ) : (
            <PlaceArt type={place.type} seed={place.id} style={{ height }} />
          )}
        </View>
        {/* A gallery's dots need its lower edge. */}
        <PlaceSummary place={place} style={place.media.length < 2 && styles.overlapping} />
        <OfflineBanner />
        <DropInsCard place={place} />
        <PlacePlans place={place} />
        <GettingThereCard place={place} />
        <GalleryCard place={place} />
        <PlaceCommentsCard place={place} />
      </ScrollBody>
      <DropInBar place={place} />
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  hero: { marginTop: -space.gutter, marginHorizontal: -space.gutter },
  overlapping: { marginTop: -60 },
});
