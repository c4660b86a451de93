import { answerWith } from '../../../jest/render';
import { countUnsentItems, wipeAccountStores } from '../../../stores/accountStores';
import { UploadService } from '../../media/UploadService';
import { PostOutbox, useOutboxStore } from '../PostOutbox';

jest.mock('../../media/UploadService', () => ({ UploadService: { upload: jest.fn(), discard: jest.fn() } }));
jest.useFakeTimers();

const aWhile = () => jest.advanceTimersByTimeAsync(600_000);
const media = [{ local: { kind: 'photo' }, description: '' }];
let stop;

beforeEach(async () => {
  await wipeAccountStores();
  UploadService.upload.mockReset().mockResolvedValue({ id: 'm1' });
  stop = PostOutbox.start();
});
afterEach(() => stop());

test('a passing failure is retried under the same id, without uploading again', async () => {
  const answers = [{ status: 503, code: 'unavailable' }, { id: 'p1' }];
  const calls = answerWith({ 'POST /posts': () => answers.shift() });
  PostOutbox.add({ media });
  await aWhile();
  expect(calls.map(({ body }) => body)).toEqual(Array(2).fill(calls[0].body));
  expect(calls[0].body.mediaIds).toEqual(['m1']);
  expect(UploadService.upload).toHaveBeenCalledTimes(1);
  expect(countUnsentItems()).toBe(0);
});

test('a refused post stays with its reason until retried, and does not hold up the next', async () => {
  const answers = [{ status: 400, code: 'invalid', message: 'No such place.' }, { id: 'p2' }, { id: 'p1' }];
  const calls = answerWith({ 'POST /posts': () => answers.shift() });
  PostOutbox.add({ text: 'First' });
  PostOutbox.add({ text: 'Second' });
  await aWhile();
  expect(calls.map(({ body }) => body.text)).toEqual(['First', 'Second']);
  const { items } = useOutboxStore.getState();
  expect(items).toMatchObject([{ failure: 'No such place.' }]);

  PostOutbox.retry(items[0]);
  await aWhile();
  expect(countUnsentItems()).toBe(0);
});

test('signing out during an upload sends no post for the next member', async () => {
  const calls = answerWith({ 'POST /posts': { id: 'p1' } });
  UploadService.upload.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 1000, { id: 'm1' })));
  PostOutbox.add({ media });
  expect(countUnsentItems()).toBe(1);

  stop();
  await wipeAccountStores();
  stop = PostOutbox.start();
  await aWhile();
  expect(calls).toEqual([]);
});
