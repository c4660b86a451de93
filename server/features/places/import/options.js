import path from 'node:path';

import { InvalidArgumentError, Option } from 'commander';

import { credit, PLACE_TYPES } from '../../../../rules/places.js';

/** Each field of a place, and the columns that hold it unless its flag names another. */
export const USUAL_COLUMNS = {
  name: ['name'],
  lat: ['lat', 'latitude', 'y'],
  lng: ['lng', 'lon', 'long', 'longitude', 'x'],
  id: ['id'],
  type: ['type'],
  description: ['description'],
  country: ['country code'],
  photos: ['photos', 'photo'],
};

/** How headings and values are compared: "Hot_Spring " is "hot spring". */
export const fold = (text) =>
  text
    .normalize()
    .replace(/[\s_-]+/g, ' ')
    .trim()
    .toLowerCase();

export const columnsFor = (field, options) => (options[field] ? [fold(options[field])] : USUAL_COLUMNS[field]);

function addFilter(typed, filters = []) {
  const [, column, values] = typed.match(/^([^=]+)=(.*)$/) ?? [];
  if (!column) throw new InvalidArgumentError('Write it as column=value,value.');
  return [...filters, { column, values: values.split(',') }];
}

function checkCredit(typed) {
  const { data, error } = credit.safeParse(typed);
  if (error) throw new InvalidArgumentError(error.issues[0].message);
  return data;
}

export function declareImport(command) {
  // The running server may carry the command out, from another folder.
  command.description('load places from CSV, GeoJSON or an Overpass export');
  command.argument('<file>', 'the file to read', (file) => path.resolve(file));
  for (const [field, usual] of Object.entries(USUAL_COLUMNS)) {
    command.option(`--${field} <column>`, `the column of the ${field} (default: ${usual.join(', ')})`);
  }
  command
    .option('--where <column=values>', 'keep only rows with one of these comma-separated values', addFilter)
    .addOption(new Option('--default-type <type>', 'the type of rows that give none').choices(PLACE_TYPES))
    .option('--credit <text>', 'the source, shown on the page of each place and for its photos', checkCredit)
    .option('--source <name>', 'what the ids belong to (default: the name of the file)')
    .option('--encoding <name>', 'the encoding of the file, such as windows-1252 (default: utf-8)')
    .option('--dry-run', 'report what would happen, and change nothing');
}
