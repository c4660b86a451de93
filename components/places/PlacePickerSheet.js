import { useTranslation } from 'react-i18next';

import { usePlaceIndex } from '../../hooks/places/usePlaceIndex';
import { usePosition } from '../../hooks/places/usePosition';
import { nearestFirst } from '../../rules/distance';
import { countryName } from '../../utils/countries';
import { formatDistanceTo } from '../../utils/distance';
import { PLACE_ICONS } from '../../utils/places';
import { ListRow } from '../ListRow';
import { QueryStatus } from '../QueryStatus';
import { Sheet } from '../Sheet';
import { SearchList } from './SearchList';

const byName = (places) => [...places].sort((one, other) => (one.name < other.name ? -1 : 1));

/** Picking calls `onPick` and then `onClose`. It works offline, from the index on the device. */
export function PlacePickerSheet({ title, onPick, onClose }) {
  const { t } = useTranslation('places');
  const { places, query } = usePlaceIndex();
  const { position } = usePosition();

  const row = (place) => (
    <ListRow
      icon={PLACE_ICONS[place.type]}
      label={place.name}
      hint={[t(`types.${place.type}`), countryName(place.countryCode), formatDistanceTo(place, position)]
        .filter(Boolean)
        .join(' · ')}
      end={null}
      onPress={() => {
        onPick(place);
        onClose();
      }}
    />
  );

  return (
    <Sheet tall title={title ?? t('picker.title')} onClose={onClose}>
      {places ? (
        <SearchList
          label={t('picker.search')}
          items={position ? nearestFirst(places, position) : byName(places)}
          textOf={(place) => `${place.name} ${countryName(place.countryCode)}`}
          renderItem={row}
        />
      ) : (
        <QueryStatus query={query} />
      )}
    </Sheet>
  );
}
