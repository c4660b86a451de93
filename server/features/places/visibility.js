import { raw, sql } from '../../platform/database/index.js';
import { found } from '../../platform/errors.js';
import { canSee, joinViewer, notReported } from '../members/visibility.js';

/** An SQL condition: `viewer` can open the row of `places` with this alias. */
export const placeIsShown = (place) => sql`(${raw(place)}.status = 'published' and ${notReported(`${place}.id`)})`;

/** The same for a row of `place_pictures` named `picture` and its row of `media`. */
export const pictureIsShown = (media) => sql`(
  picture.status = 'approved' and ${pictureIsLive(media)} and (picture.offered_by is null or exists (
    select from members offerer
    where offerer.id = picture.offered_by and ${canSee('offerer')} and ${notReported(`${media}.subject_id`)})))`;

export const pictureIsLive = (media) => raw(`(${media}.moderation <> 'removed' and ${media}.erase_after is null)`);

export async function requirePlace({ db }, viewer, placeId) {
  return found(
    await db.row(sql`
      select place.id, place.time_zone from places place ${joinViewer(viewer.id)}
      where place.id = ${placeId} and ${placeIsShown('place')}`),
  );
}
