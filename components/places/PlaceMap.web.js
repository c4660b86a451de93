export { MapPlaceholder as PlaceMap } from './MapPlaceholder';
