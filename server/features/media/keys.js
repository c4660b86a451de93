/** The key in the file store of one size of an upload. A clip has only `full`. */
export const fileKey = (fileId, size = 'full') => (size === 'full' ? fileId : `${fileId}-${size}`);

export const keyOf = (media, size) => fileKey(media.id, media.kind === 'photo' ? size : 'full');

export const FORMATS = {
  photo: { extension: 'webp', mimeType: 'image/webp' },
  video: { extension: 'mp4', mimeType: 'video/mp4' },
};
