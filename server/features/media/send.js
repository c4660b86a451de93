/** Sends a file. The caller has already decided that the viewer may have it. */
export async function sendMedia({ files }, request, reply, media) {
  return reply.type('image/webp').send(await files.read(media.id));
}
