import { MANY_OTHERS } from '../../rules/notifications';
import { describeNotification } from '../notifications';

const entry = (more) => ({
  kind: 'reaction',
  subjectType: 'post',
  subjectId: 'p1',
  detail: {},
  actor: { displayName: 'Ann' },
  otherCount: 0,
  ...more,
});

test.each([
  [0, 'Ann reacted to your post'],
  [1, 'Ann and 1 other reacted to your post'],
  [5, 'Ann and 5 others reacted to your post'],
  [MANY_OTHERS, 'Ann and many others reacted to your post'],
])('with %i others the sentence is "%s"', (otherCount, text) => {
  expect(describeNotification(entry({ otherCount })).text).toBe(text);
});

test('a reply opens the post that it is under', () => {
  const reply = entry({ kind: 'reply', subjectType: 'comment', subjectId: 'c1', detail: { postId: 'p1' } });
  expect(describeNotification(reply)).toMatchObject({ screen: 'Post', params: { postId: 'p1' } });
});

test.each(['$t(people:search)', '{{name}}', '$& $1'])('the name %s is shown as typed', (displayName) => {
  const { text } = describeNotification(entry({ actor: { displayName }, otherCount: 2 }));
  expect(text).toBe(`${displayName} and 2 others reacted to your post`);
});
