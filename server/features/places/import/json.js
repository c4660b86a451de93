import { OperatorError } from '../../../platform/errors.js';
import { fold } from './options.js';

const WELCOMING = ['yes', 'designated', 'obligatory', 'customary', 'permissive'];

// The first that fits wins: a campsite with a beach is a campsite.
const TYPE_BY_TAG = [
  ['campground', 'tourism', ['camp_site', 'caravan_site']],
  ['resort', 'tourism', ['hotel', 'guest_house', 'chalet', 'apartment', 'resort']],
  ['resort', 'leisure', ['resort']],
  ['hot_spring', 'natural', ['hot_spring']],
  ['hot_spring', 'bath:type', ['hot_spring', 'onsen', 'thermal']],
  ['sauna', 'leisure', ['sauna']],
  ['sauna', 'amenity', ['public_bath', 'sauna']],
  ['club', 'club', ['nudism', 'naturism', 'yes']],
  ['beach', 'natural', ['beach']],
  ['beach', 'leisure', ['beach_resort', 'bathing_place', 'swimming_area']],
];

const valuesOf = (properties) =>
  new Map(Object.entries(properties ?? {}).map(([name, value]) => [fold(name), [value ?? []].flat().join('|')]));

function middle(numbers) {
  const [least, most] = [Math.min, Math.max].map((pick) => numbers.reduce((one, other) => pick(one, other)));
  return (least + most) / 2;
}

/** A point as it is; of a line or an area, the middle of its bounds. What is no number is passed on, to be refused. */
function pointOf(coordinates) {
  const positions = (nested) => (Array.isArray(nested[0]) ? nested.filter(Array.isArray).flatMap(positions) : [nested]);
  const all = Array.isArray(coordinates) ? positions(coordinates) : [];
  if (all.length === 0) return undefined;
  function along(axis) {
    const values = all.map((position) => position[axis] ?? '');
    return values.find((value) => value === '' || Number.isNaN(Number(value))) ?? middle(values.map(Number));
  }
  return { lng: along(0), lat: along(1) };
}

function fromFeature(feature, index) {
  return {
    where: `feature ${index + 1}`,
    values: valuesOf(feature?.properties),
    given: { id: feature?.id, ...pointOf(feature?.geometry?.coordinates) },
  };
}

function fromElement(element) {
  const { type, id, tags = {}, center = element, bounds } = element ?? {};
  const point = bounds
    ? { lat: (bounds.minlat + bounds.maxlat) / 2, lng: (bounds.minlon + bounds.maxlon) / 2 }
    : { lat: center?.lat, lng: center?.lon };
  const values = valuesOf(tags);
  // In OpenStreetMap `type` says what kind of relation it is.
  values.delete('type');
  const nudism = values.get('nudism');
  return {
    where: `${type} ${id}`,
    values,
    given: {
      id: `${type}/${id}`,
      type: TYPE_BY_TAG.find(([, tag, matches]) => matches.includes(values.get(tag)))?.[0],
      ...point,
    },
    skip: !WELCOMING.includes(nudism) && (nudism ? `tagged nudism=${nudism}` : 'no nudism tag'),
    problem: point.lat === undefined && 'no point: end the Overpass query with "out center"',
  };
}

function withColumns(records, defaults) {
  return { records, defaults, columns: [...new Set(records.flatMap(({ values }) => [...values.keys()]))] };
}

export function readJson(text) {
  let json;
  try {
    json = JSON.parse(text);
  } catch (error) {
    throw new OperatorError(`The JSON cannot be read: ${error.message}.`);
  }
  if (Array.isArray(json.elements)) {
    return withColumns(json.elements.map(fromElement), { source: 'osm', credit: '© OpenStreetMap contributors, ODbL' });
  }
  const features = json.type === 'Feature' ? [json] : json.features;
  if (!Array.isArray(features)) {
    throw new OperatorError('This JSON is neither GeoJSON (with "features") nor an Overpass export (with "elements").');
  }
  const system = json.crs?.properties?.name;
  if (system && !/(CRS84|4326|4258)$/i.test(system)) {
    throw new OperatorError(`The coordinates are in ${system}. Export them as WGS 84 (EPSG:4326).`);
  }
  return withColumns(features.map(fromFeature));
}
