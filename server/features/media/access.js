import { join, sql } from '../../platform/database/index.js';
import { joinViewer } from '../members/visibility.js';

/** A file that the viewer may download. Each feature's `showsMedia` answers for what it has attached. */
export function findVisibleMedia({ db, clock, features }, viewer, mediaId) {
  const now = clock.now();
  const shown = features.filter((feature) => feature.showsMedia).map((feature) => sql`(${feature.showsMedia(now)})`);
  return db.row(sql`
    select media.* from media ${joinViewer(viewer.id)}
    where media.id = ${mediaId} and (
      (media.owner_id = viewer.id and (media.subject_id is null or media.id = viewer.photo_id))
      or (${viewer.gate === 'open'} and (${join(shown, ' or ')})))`);
}
