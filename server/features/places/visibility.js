import { raw, sql } from '../../platform/database/index.js';
import { found } from '../../platform/errors.js';
import { canSee, joinViewer, notReported } from '../members/visibility.js';

/** An SQL condition: `viewer` is shown the row of `places` with this alias. A reporter gets it back once reviewed. */
export const placeIsShown = (place) => sql`(${raw(place)}.status = 'published' and not exists (
  select from reports join report_cases item on item.id = case_id
  where reporter_id = viewer.id and reports.target_id = ${raw(place)}.id and item.state = 'open'))`;

/** Moderators can also open what waits for them, in order to put it right. */
export const placeOpens = (place) =>
  sql`(${placeIsShown(place)} or (viewer.role = 'moderator' and ${raw(place)}.status <> 'removed'))`;

/** The same for a row of `place_pictures` named `picture` and its row of `media`. */
export const pictureIsShown = (media) => sql`(
  picture.status = 'approved' and ${pictureIsLive(media)} and (picture.offered_by is null or exists (
    select from members offerer
    where offerer.id = picture.offered_by and ${canSee('offerer')} and ${notReported(`${media}.subject_id`)})))`;

/** A gallery is for all members and has no nudity cover, so only pictures of such posts belong in it. */
export const isOfOpenPost = (media, placeId) => sql`exists (
  select from posts offered where offered.id = ${raw(media)}.subject_id and offered.place_id = ${placeId}
    and offered.audience = 'members' and not offered.nudity and not offered.withheld
    and offered.deleted_at is null and offered.expires_at is null offset 0)`;

export const pictureIsLive = (media) => sql`(
  ${raw(media)}.moderation <> 'removed' and ${raw(media)}.erase_after is null
  and (picture.offered_by is null or ${isOfOpenPost(media, sql`picture.place_id`)}))`;

export async function requirePlace({ db }, viewer, placeId) {
  return found(
    await db.row(sql`
      select place.id, place.time_zone from places place ${joinViewer(viewer.id)}
      where place.id = ${placeId} and ${placeIsShown('place')}`),
  );
}
