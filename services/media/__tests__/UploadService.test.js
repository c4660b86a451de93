import { File, UploadType } from 'expo-file-system';

import { cachedFile } from '../../../jest/device';
import { wipeAccountStores } from '../../../stores/accountStores';
import { useSessionStore } from '../../../stores/sessionStore';
import { deviceFiles } from '../deviceFiles';
import { download } from '../download';
import { UploadService } from '../UploadService';

const upload = jest.spyOn(File.prototype, 'upload');

const pickedPhoto = () => ({ uri: cachedFile('ImagePicker', 'picked.jpg').uri, kind: 'photo', mimeType: 'image/jpeg' });

beforeEach(() => {
  upload.mockReset();
  useSessionStore.setState({ token: 'secret' });
});

test('a kept file is sent with the token and progress, even after its folder has moved', async () => {
  const picked = pickedPhoto();
  const kept = { ...JSON.parse(JSON.stringify(await UploadService.keep(picked))), uri: 'file:///old/place.jpg' };
  new File(picked.uri).delete();
  upload.mockImplementation(async (_url, { onProgress }) => {
    onProgress({ bytesSent: 1, totalBytes: 4 });
    return { status: 200, body: '{"id":"new"}' };
  });

  const onProgress = jest.fn();
  expect(await UploadService.upload(kept, { onProgress })).toEqual({ id: 'new' });
  expect(onProgress).toHaveBeenCalledWith(0.25);
  expect(upload.mock.calls[0][1]).toMatchObject({
    uploadType: UploadType.MULTIPART,
    fieldName: 'file',
    headers: { Authorization: 'Bearer secret' },
  });
});

test.each([
  ['a lost connection', () => Promise.reject(new Error('No route')), true],
  ['a busy server', () => ({ status: 503, body: '{"code":"unavailable"}' }), true],
  ['a file that is not media', () => ({ status: 415, body: '{"code":"unsupported_type"}' }), false],
  ['a proxy’s own size limit', () => ({ status: 413, body: '<html>' }), false],
])('the queue learns whether to try again after %s', async (_, answer, temporary) => {
  upload.mockImplementation(answer);
  const error = await UploadService.upload(pickedPhoto()).catch((error) => error);
  expect(error.temporary).toBe(temporary);
});

test('signing out erases kept and picked files, and a file that is gone is not retried', async () => {
  const picked = pickedPhoto();
  const kept = await UploadService.keep(picked);
  const exist = () => [picked, kept].map(({ uri }) => new File(uri).exists);
  expect(exist()).toEqual([true, true]);
  await wipeAccountStores();
  expect(exist()).toEqual([false, false]);
  expect((await UploadService.upload(kept).catch((error) => error)).temporary).toBe(false);
  expect(upload).not.toHaveBeenCalled();
});

test('start-up erases the copies that a crash left behind, and keeps what waits to be sent', async () => {
  const kept = await UploadService.keep(pickedPhoto());
  const viewed = await download('/messages/once/view-once');
  const halfSent = cachedFile('uploads', 'request-body');
  const exist = () => [viewed, halfSent, kept].map(({ uri }) => new File(uri).exists);
  expect(exist()).toEqual([true, true, true]);
  deviceFiles.clearLeftovers();
  expect(exist()).toEqual([false, false, true]);
});
