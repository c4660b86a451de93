import { sql } from '../../platform/database/index.js';
import { canSee } from '../members/visibility.js';
import { routes } from './routes.js';

export const profile = {
  routes,
  showsMedia: () => sql`media.subject_type = 'profile_photo' and exists (
    select from members owner where owner.approved_photo_id = media.id and owner.id = media.subject_id
      and ${canSee('owner')})`,
};
