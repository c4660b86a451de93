import { PlaceEditorScreen } from '../../views/places/PlaceEditorScreen';
import { PlaceScreen } from '../../views/places/PlaceScreen';
import { SuggestPlaceScreen } from '../../views/places/SuggestPlaceScreen';

export const placeRoutes = [
  { name: 'Place', component: PlaceScreen, path: 'places/:placeId' },
  { name: 'SuggestPlace', component: SuggestPlaceScreen },
  { name: 'PlaceEditor', component: PlaceEditorScreen, moderatorsOnly: true },
];
