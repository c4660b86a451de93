import countries from 'i18n-iso-countries/index.js';

export const COUNTRY_CODES = Object.keys(countries.getAlpha2Codes());
