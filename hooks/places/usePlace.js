import { useMutation, useQuery } from '@tanstack/react-query';
import * as Linking from 'expo-linking';
import { t } from 'i18next';
import { Platform } from 'react-native';

import { api } from '../../services/ApiService';
import { refresh } from '../../services/QueryService';
import { showToast } from '../../stores/overlayStore';
import { usePagedQuery } from '../usePagedQuery';

// Drop-ins come and run out while a place's page is open.
const refetchInterval = 60_000;

export const usePlace = (placeId) =>
  useQuery({
    queryKey: ['places', placeId],
    queryFn: () => api.get(`/places/${encodeURIComponent(placeId)}`),
    enabled: Boolean(placeId),
    refetchInterval,
  });

/** A change to a place. It waits for the server, and then for every list that shows it. */
export const usePlaceChange = (mutationFn) =>
  useMutation({ mutationFn, onSuccess: () => refresh('places', 'moderation') });

export const usePlaceList = (placeId, list, options) =>
  usePagedQuery(['places', placeId, list], `/places/${placeId}/${list}`, { limit: 10 }, options);

export const useDropIns = (placeId) => usePlaceList(placeId, 'drop-ins', { refetchInterval });

/** Choosing the present drop-in again takes it back. */
export function useDropIn({ id, myDropIn }) {
  const path = `/places/${id}/drop-in`;
  return usePlaceChange((when) => (when === myDropIn?.when ? api.delete(path) : api.put(path, { when })));
}

export async function openDirections({ lat, lng }) {
  const point = `${lat},${lng}`;
  const address = Platform.select({
    ios: `maps://?daddr=${point}`,
    android: `geo:${point}?q=${point}`,
    web: `https://www.google.com/maps/dir/?api=1&destination=${point}`,
  });
  // In a browser expo-linking would replace the app's own page.
  if (Platform.OS === 'web') window.open(address, '_blank', 'noopener,noreferrer');
  else await Linking.openURL(address).catch(() => showToast(t('places:detail.noMapApp')));
}
