import { sql } from '../../platform/database/index.js';
import { commentSubject, deleteCommentsOf, purgeDeletedComments } from './comments.js';
import { placeEvidence } from './directory.js';
import { forgetExpiredDropIns } from './dropIns.js';
import { withholdPlace } from './editing.js';
import { importCommand } from './import/command.js';
import { reviewRoutes } from './reviewRoutes.js';
import { directoryRoutes } from './routes.js';
import { loadStarterDirectory } from './starter/load.js';
import { pictureIsLive, placeIsShown, placeOpens } from './visibility.js';
import { visitRoutes } from './visitRoutes.js';

const placeSubject = {
  visible: (id) => sql`exists (select from places place where place.id = ${id} and ${placeIsShown('place')})`,
  evidence: placeEvidence,
  withhold: withholdPlace,
};

export const places = {
  routes: (app, context) => [directoryRoutes, visitRoutes, reviewRoutes].forEach((add) => add(app, context)),
  commands: { 'import-places': importCommand },
  sweeps: [forgetExpiredDropIns, purgeDeletedComments],
  subjects: { place: placeSubject, place_comment: commentSubject },

  // An offered picture is downloaded as part of its post; only the console sees it past blocks and hide rules.
  showsMedia: () => sql`exists (
    select from place_pictures picture join places place on place.id = picture.place_id
    where picture.media_id = media.id and ${pictureIsLive('media')} and (
      (picture.offered_by is null and ${placeOpens('place')})
      or (picture.status = 'pending' and viewer.role = 'moderator')))`,

  exportData: async ({ db }, memberId) => ({
    placeComments: await db.rows(sql`
      select name as place, text, rating, comment.created_at from place_comments comment join places on places.id = place_id
      where author_id = ${memberId} and deleted_at is null order by comment.created_at`),
    dropIns: await db.rows(sql`
      select name as place, timing, expires_at from drop_ins join places on places.id = place_id where member_id = ${memberId}`),
    placeSuggestions: await db.rows(sql`select name, description, status from places where suggested_by = ${memberId}`),
  }),

  on: {
    started: loadStarterDirectory,
    async deleted(context, { memberId }) {
      await deleteCommentsOf(context, memberId);
      await context.db.rows(sql`delete from places where suggested_by = ${memberId} and status = 'pending'`);
    },
  },
};
