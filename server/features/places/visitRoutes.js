import { z } from 'zod';

import { dropInBody } from '../../../rules/dropIns.js';
import { id, idParams, pageOf, pageQuery } from '../../../rules/fields.js';
import { galleryBody, placeCommentBody, ratingBody } from '../../../rules/places.js';
import { addComment, commentSchema, deleteComment, listComments, ratePlace } from './comments.js';
import { dropIn, dropInSchema, listDropIns, removeDropIn } from './dropIns.js';
import { removePicture, submitPicture } from './gallery.js';

const statusSchema = z.object({ status: z.enum(['pending', 'approved', 'rejected']) });

/** What members add to a place. */
export function visitRoutes(app, context) {
  const list = (path, summary, item, read) =>
    app.get(
      `/places/:id/${path}`,
      { schema: { summary, params: idParams, querystring: pageQuery, response: { 200: pageOf(item) } } },
      ({ viewer, params, query }) => read(context, viewer, params.id, query),
    );
  const write = (verb, path, summary, body, answer, save) =>
    app[verb](
      `/places/:id/${path}`,
      { schema: { summary, params: idParams, body, response: { 200: answer } } },
      (request) => save(context, request.viewer, request.params.id, request.body),
    );
  const remove = (path, summary, erase) => {
    const params = path.includes(':') ? idParams.extend({ itemId: id }) : idParams;
    app.delete(`/places/:id/${path}`, { schema: { summary, params } }, async (request) => {
      await erase(context, request.viewer, request.params.id, request.params.itemId);
      return {};
    });
  };

  list('drop-ins', 'Who is dropping in', dropInSchema, listDropIns);
  write('put', 'drop-in', 'Drop in, replacing your last one here', dropInBody, dropInSchema, dropIn);
  remove('drop-in', 'Remove your drop-in', removeDropIn);

  list('comments', 'Comments and ratings, newest first', commentSchema, listComments);
  write('post', 'comments', 'Comment without a rating', placeCommentBody, commentSchema, addComment);
  write('put', 'rating', 'Give or change your rating', ratingBody, commentSchema, ratePlace);
  remove('comments/:itemId', 'Delete your comment or rating', deleteComment);

  write('post', 'gallery', 'Offer a picture or, as a moderator, add one', galleryBody, statusSchema, submitPicture);
  remove('gallery/:itemId', 'Take a picture out of the gallery, by its media id', removePicture);
}
