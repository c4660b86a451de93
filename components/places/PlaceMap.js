import Constants from 'expo-constants';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';

import { MapPlaceholder } from './MapPlaceholder';

const SPAN = { latitudeDelta: 0.05, longitudeDelta: 0.05 };

/** The placeholder covers the map until its tiles have loaded, which they may never do. */
export function PlaceMap({ place }) {
  const { t } = useTranslation('places');
  const [loaded, setLoaded] = useState(false);
  const point = { latitude: place.lat, longitude: place.lng };
  return (
    <>
      {Constants.expoConfig?.extra?.hasMapKey && (
        <MapView
          provider={PROVIDER_GOOGLE}
          aria-label={t('detail.map', { name: place.name })}
          initialRegion={{ ...point, ...SPAN }}
          scrollEnabled={false}
          toolbarEnabled={false}
          onMapLoaded={() => setLoaded(true)}
          style={StyleSheet.absoluteFill}
        >
          <Marker coordinate={point} />
        </MapView>
      )}
      {!loaded && <MapPlaceholder place={place} />}
    </>
  );
}
