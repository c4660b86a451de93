import { useMemo, useState } from 'react';

import { nearestFirst } from '../../rules/distance';
import { usePlaceIndex } from './usePlaceIndex';
import { usePosition } from './usePosition';

function inScope(places, scope, position) {
  if (scope === 'everywhere') return places;
  const chosen = scope === 'nearby' ? places : places.filter(({ countryCode }) => countryCode === scope);
  return position ? nearestFirst(chosen, position) : chosen;
}

/** A scope is `nearby`, `everywhere` or a country code. Without a position, Nearby falls back to Everywhere. */
export function usePlaceFeed() {
  const { places: all, query } = usePlaceIndex();
  const { position, status, enable } = usePosition();
  const [wanted, setWanted] = useState('nearby');
  const scope = wanted === 'nearby' && !position ? 'everywhere' : wanted;

  function choose(choice) {
    setWanted(choice);
    if (choice === 'nearby' && !position) enable();
  }

  const places = useMemo(() => all && inScope(all, scope, position), [all, scope, position]);
  return {
    all,
    places,
    query,
    scope,
    choose,
    position,
    enable,
    needsLocation: wanted === 'nearby' && status === 'off',
  };
}
