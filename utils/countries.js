import english from 'i18n-iso-countries/langs/en.json';

import { COUNTRY_CODES } from '../rules/countries';

// The library lists each country's formal name first; these are better known by their second.
const BY_SECOND_NAME = ['CN', 'CZ', 'GM', 'IR', 'MK', 'RU', 'TW', 'TZ', 'US'];

export const namesOfCountry = (code) => [english.countries[code] ?? code].flat();

export const countryName = (code) => namesOfCountry(code)[BY_SECOND_NAME.includes(code) ? 1 : 0];

export const countriesByName = () =>
  [...COUNTRY_CODES].sort((one, other) => countryName(one).localeCompare(countryName(other)));
