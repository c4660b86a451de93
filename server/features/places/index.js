import { sql } from '../../platform/database/index.js';
import { directoryRoutes } from './routes.js';
import { loadStarterDirectory } from './starter/load.js';
import { placeIsShown } from './visibility.js';

export const places = {
  routes: directoryRoutes,
  subjects: {
    place: {
      visible: (id) => sql`exists (select from places place where place.id = ${id} and ${placeIsShown('place')})`,
    },
  },
  on: { started: loadStarterDirectory },
};
