import zoneAt from '@photostructure/tz-lookup';
import { iso1A2Code } from '@rapideditor/country-coder';

/** A territory counts as a country, as people pick it: Saint Martin, not France. Null on the open sea. */
export const countryAt = ({ lat, lng }) => iso1A2Code([lng, lat], { level: 'territory' });

export const timeZoneAt = ({ lat, lng }) => zoneAt(lat, lng);
