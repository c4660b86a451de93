import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { unpackIndex } from '../../rules/places';
import { api } from '../../services/ApiService';
import { useSessionStore } from '../../stores/sessionStore';
import { usePlaceIndexStore } from '../../stores/places/placeIndexStore';

async function updateIndex() {
  const { token } = useSessionStore.getState();
  const index = await api.get('/places/index', { version: usePlaceIndexStore.getState().version });
  const stillSignedIn = token === useSessionStore.getState().token;
  if (index.columns && stillSignedIn) usePlaceIndexStore.setState(index);
  return index.version;
}

/** Every place in brief, from the copy on the device. `places` is null until there is one. */
export function usePlaceIndex() {
  const query = useQuery({ queryKey: ['places', 'index'], queryFn: updateIndex, staleTime: 60_000 });
  const columns = usePlaceIndexStore((state) => state.columns);
  return { query, places: useMemo(() => columns && unpackIndex(columns), [columns]) };
}
