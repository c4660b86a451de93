import { z } from 'zod';

import { raw, sql } from '../../platform/database/index.js';

export const gifSchema = z.object({
  id: z.string(),
  url: z.string(),
  title: z.string(),
  width: z.number(),
  height: z.number(),
});

/** A GIF as a JSON column, or null. `gifId` is a column, such as `'message.gif_id'`, or a piece of SQL. */
export const gifCard = (gifId) => sql`(
  select json_build_object('id', gif.id, 'url', '/gifs/' || gif.id, 'title', gif.title, 'width', gif.width, 'height', gif.height)
  from gifs gif where gif.id = ${typeof gifId === 'string' ? raw(gifId) : gifId})`;
