import { randomUUID } from 'node:crypto';

import { button, expect, test, text } from './support/fixtures.js';
import { inspect } from './support/inspect.js';

const entry = (page, name) => page.getByRole('link', { name, exact: true });

test('notifications arrive live, group, open their subject and obey the member’s choices', async ({
  server,
  openApp,
}) => {
  const [robin, ann, ben] = [await server.join('Robin'), await server.join('Ann'), await server.join('Ben')];
  const post = await robin.post('/posts', { clientId: randomUUID(), text: 'First swim of the year' });
  const page = await openApp(robin, 'people');
  await button(page, 'Notifications').click();
  await expect(text(page, 'Nothing yet')).toBeVisible();
  await button(page, 'Back').click();

  for (const member of [ann, ben]) await member.put(`/posts/${post.id}/reaction`, { kind: 'like' });
  await ann.post('/requests', { kind: 'friend', toId: robin.id });
  await button(page, 'Notifications, 2 new').click();
  await expect(entry(page, 'Unread: Ben and 1 other reacted to your post')).toBeVisible();
  await ben.post(`/posts/${post.id}/comments`, { clientId: randomUUID(), text: 'Brave!' });
  await expect(entry(page, 'Unread: Ben commented on your post')).toBeVisible();
  await inspect(page, 'notifications');

  await entry(page, 'Unread: Ben commented on your post').click();
  await expect(text(page, 'First swim of the year')).toBeVisible();
  await page.goBack();
  await entry(page, 'Unread: Ann sent you a friend request').click();
  await expect(button(page, /^Accept/)).toBeVisible();

  await button(page, 'My profile').click();
  await button(page, 'Settings').click();
  await page.getByRole('switch', { name: 'Reactions and reposts' }).click();
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await button(page, 'Notifications').click();
  await expect(entry(page, 'Ben commented on your post')).toBeVisible();
  await expect(text(page, 'reacted to your post')).toHaveCount(0);
});
