import { Directory, File, Paths } from 'expo-file-system';

import { useSessionStore } from '../../../stores/sessionStore';
import { apiEvents } from '../../ApiService';
import { download } from '../download';

const fetchFile = jest.spyOn(File, 'downloadFileAsync');
const failWith = (message) => fetchFile.mockRejectedValueOnce(new Error(message));

beforeEach(() => useSessionStore.setState({ token: 'secret' }));

test('a file goes straight to disk with the token in a header, until it is released', async () => {
  const { uri, release } = await download('/messages/1/view-once');
  expect(fetchFile.mock.lastCall[2].headers).toEqual({ Authorization: 'Bearer secret' });
  expect(new File(uri).exists).toBe(true);
  release();
  expect(new File(uri).exists).toBe(false);
});

test.each([
  ['iOS', 'Unable to download a file: response has status 429', { status: 429, code: 'rate_limited' }],
  ['Android', 'Unable to download a file: response has status: 410', { status: 410, code: 'gone' }],
  ['a lost connection', 'The Internet connection appears to be offline.', { status: 0, code: 'offline' }],
])('a failure as %s words it is understood', async (_, message, error) => {
  failWith(message);
  await expect(download('/me/export')).rejects.toMatchObject(error);
});

test('a refused token ends the session', async () => {
  const ended = jest.fn();
  apiEvents.once('unauthorized', ended);
  failWith('response has status 401');
  await expect(download('/me/export')).rejects.toMatchObject({ status: 401 });
  expect(ended).toHaveBeenCalled();
});

test('a download that is cut off leaves no part of the file', async () => {
  fetchFile.mockImplementationOnce(async (_url, folder) => {
    new File(folder, 'half.mp4').write('pix');
    throw new Error('unexpected end of stream');
  });
  await expect(download('/messages/1/view-once')).rejects.toMatchObject({ status: 0 });
  expect(new Directory(Paths.cache, 'Downloads').list()).toEqual([]);
});
