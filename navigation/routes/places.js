import { PlaceEditorScreen } from '../../views/places/PlaceEditorScreen';
import { PlaceScreen } from '../../views/places/PlaceScreen';
import { SuggestPlaceScreen } from '../../views/places/SuggestPlaceScreen';

export const placeRoutes = [
  { name: 'Place', getComponent: () => PlaceScreen, path: 'places/:placeId' },
  { name: 'SuggestPlace', getComponent: () => SuggestPlaceScreen },
  { name: 'PlaceEditor', getComponent: () => PlaceEditorScreen, moderatorsOnly: true },
];
