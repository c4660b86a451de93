import { answerWith } from '../../../jest/render';
import { queryClient } from '../../QueryService';
import { setReaction } from '../reactions';

const post = { id: 'p1', myReaction: null, reactionCount: 1, reactions: [{ kind: 'like', count: 1 }] };
const LISTS = [
  ['feed', 'timeline', 'everyone'],
  ['feed', 'member', 'm1'],
];
const copies = () =>
  [
    ...LISTS.map((key) => queryClient.getQueryData(key).pages[0].items[0]),
    queryClient.getQueryData(['feed', 'post', 'p1']),
  ].map(({ myReaction, reactionCount }) => [myReaction, reactionCount]);

beforeEach(() => {
  for (const key of LISTS) queryClient.setQueryData(key, { pages: [{ items: [post] }], pageParams: [null] });
  queryClient.setQueryData(['feed', 'post', 'p1'], post);
});

test('quick taps show everywhere at once, and only the first and the last are sent', async () => {
  const calls = answerWith({
    'PUT /posts/p1/reaction': ({ kind }) => ({ ...post, myReaction: kind, reactionCount: 5 }),
  });
  const sending = setReaction(post, 'like');
  for (const kind of [null, 'wave', 'sun']) setReaction(post, kind);
  expect(copies()).toEqual(Array(3).fill(['sun', 2]));
  expect(calls).toHaveLength(1);

  await sending;
  expect(calls.map(({ body }) => body.kind)).toEqual(['like', 'sun']);
  expect(copies()).toEqual(Array(3).fill(['sun', 5]));
});

test('a refused reaction is taken back from every copy', async () => {
  answerWith({});
  await setReaction(post, 'sun');
  expect(copies()).toEqual(Array(3).fill([null, 1]));
});
