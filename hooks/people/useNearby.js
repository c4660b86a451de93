import { useState } from 'react';

import { geohashOf } from '../../rules/geohash';
import { usePosition } from '../places/usePosition';
import { usePrivacy } from '../settings/usePrivacy';

/** The Nearby switch. It goes on only together with an area, so it never claims what is not so. */
export function useNearby() {
  const { enable } = usePosition();
  const { values, change } = usePrivacy();
  const [locating, setLocating] = useState(false);

  async function switchOn() {
    setLocating(true);
    const position = await enable();
    setLocating(false);
    if (position) change({ showInNearby: true, approxGeohash: geohashOf(position) });
  }

  return { on: values.showInNearby, locating, switchOn, switchOff: () => change({ showInNearby: false }) };
}
