import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { countriesByName, countryName, namesOfCountry } from '../../utils/countries';
import { ListRow } from '../ListRow';
import { SearchList } from './SearchList';

/** Every country, for a tall sheet. Given `places`, it counts them and puts the countries that have some first. */
export function CountryList({ places, header, onPick }) {
  const { t } = useTranslation('places');
  const countries = useMemo(() => {
    const counts = {};
    for (const { countryCode } of places ?? []) counts[countryCode] = (counts[countryCode] ?? 0) + 1;
    const all = countriesByName().map((code) => ({ code, count: counts[code] }));
    return [...all.filter(({ count }) => count), ...all.filter(({ count }) => !count)];
  }, [places]);

  return (
    <SearchList
      header={header}
      label={t('scope.searchCountries')}
      items={countries}
      textOf={({ code }) => namesOfCountry(code).join(' ')}
      renderItem={({ code, count }) => (
        <ListRow
          label={countryName(code)}
          hint={count && t('scope.count', { count })}
          end={null}
          onPress={() => onPick(code)}
        />
      )}
    />
  );
}
