import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { Image } from 'expo-image';

// Where the picker, the camera, the crop and an upload on iOS leave their copies, and where we put downloads.
const CACHE_FOLDERS = ['ImagePicker', 'Camera', 'ImageManipulator', 'uploads', 'Downloads'];

// Not in the cache, which the system may empty while something waits to be sent.
const keptFolder = () => new Directory(Paths.document, 'outbox');
// iOS moves the app's folder at each update, so a kept file is found by its name.
const fileOf = ({ keptAs, uri }) => (keptAs ? new File(keptFolder(), keptAs) : new File(uri));

export const erase = (entry) => entry.exists && entry.delete();

function prepared(folder) {
  folder.create({ idempotent: true, intermediates: true });
  return folder;
}

/** Where to put a download, so that signing out erases it. */
export const downloadFolder = (name) => prepared(new Directory(Paths.cache, 'Downloads', name));

/** Photos and clips on this device. What `open` gives must be released. */
export const deviceFiles = {
  async keep(local) {
    const picked = fileOf(local);
    const kept = new File(prepared(keptFolder()), randomUUID() + picked.extension);
    await picked.copy(kept);
    return { ...local, uri: kept.uri, keptAs: kept.name, pickedUri: local.uri };
  },

  async discard(local) {
    erase(fileOf(local));
    if (local.pickedUri) erase(new File(local.pickedUri));
  },

  /** Null if the file is gone. */
  async sizeOf(local) {
    const file = fileOf(local);
    return file.exists ? file.size : null;
  },

  open: async (local) => ({ uri: fileOf(local).uri, release() {} }),

  async send(local, url, { headers, onProgress, signal }) {
    const { status, body } = await fileOf(local).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType: local.mimeType,
      // A background session would wait for a connection instead of failing, and hold up the queue.
      sessionType: 'foreground',
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
    });
    return { status, text: body };
  },

  /** Call at start-up: an app that was ended abruptly has not erased what it borrowed, such as view-once media. */
  clearLeftovers() {
    for (const name of CACHE_FOLDERS) erase(new Directory(Paths.cache, name));
    // iOS writes blurred placeholders there, whatever a photo's cache policy.
    Image.clearDiskCache();
  },

  async wipe() {
    erase(keptFolder());
    deviceFiles.clearLeftovers();
  },
};
