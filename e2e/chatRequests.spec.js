import { openChat } from '../server/testing/chat.js';
import { bubble, sendAs, write } from './support/chat.js';
import { button, expect, field, openTab, test, text } from './support/fixtures.js';
import { inspect } from './support/inspect.js';

const LONG_NAME = 'Maximiliane Featherstonehaugh';

test('acceptance check 6: nothing more can be sent until a chat request is accepted, then both chat with read ticks', async ({
  server,
  openApp,
}) => {
  const [ann, ben] = [await server.join('Ann', { bio: 'Sea swimmer and slow reader.' }), await server.join('Ben')];
  const [annPage, benPage] = [await openApp(ann, `members/${ben.id}`), await openApp(ben, 'chats')];

  await button(annPage, 'Request chat').click();
  await field(annPage, 'First message').fill('Hello Ben');
  await inspect(annPage, 'chat-ask');
  await button(annPage, 'Send request').click();
  await button(annPage, 'Chat requested').click();
  await expect(text(annPage, 'You can write again once Ben accepts your request.')).toBeVisible();
  await expect(field(annPage, 'Message')).toHaveCount(0);
  await expect(bubble(annPage, 'Hello Ben', 'Sent')).toBeVisible();
  await inspect(annPage, 'chat-locked');

  const [{ conversationId }] = (await ann.get('/requests?box=out')).items;
  const socket = await ann.connect();
  socket.send('message.send', { conversationId, clientId: 'second', text: 'Are you there?' });
  expect(await socket.next('message.rejected')).toMatchObject({ code: 'not_accepted' });

  await openTab(benPage, 'Requests, 1');
  await expect(text(benPage, 'Sea swimmer and slow reader.')).toBeVisible();
  await button(benPage, 'Accept: Chat request, Ann').click();
  await expect(bubble(annPage, 'Hello Ben', 'Read')).toBeVisible();

  await field(benPage, 'Message').fill('Hi');
  await expect(text(annPage, 'typing…')).toBeVisible();
  await write(benPage, 'Hi Ann');
  await expect(bubble(annPage, 'Hi Ann')).toBeVisible();
  await expect(text(annPage, 'typing…')).toHaveCount(0);
  await expect(bubble(benPage, 'Hi Ann', 'Read')).toBeVisible();
  await write(annPage, 'Lovely to meet you');
  await expect(bubble(annPage, 'Lovely to meet you', 'Read')).toBeVisible();
  await expect(bubble(benPage, 'Are you there')).toHaveCount(0);
});

test('acceptance check 7: after a block, the blocker cannot be found or written to', async ({ server, openApp }) => {
  const [ann, ben] = [await server.join('Ann'), await server.join('Ben')];
  const conversationId = await openChat(ann, ben);
  const [annPage, benPage] = [await openApp(ann, `chats/${conversationId}`), await openApp(ben, 'people')];
  const search = benPage.getByRole('searchbox');
  await search.fill(ann.username);
  await expect(text(benPage, `@${ann.username}`)).toBeVisible();
  await benPage.goto(`${server.url}/app/chats/${conversationId}`);
  await write(benPage, 'Before');
  await expect(bubble(annPage, 'Before')).toBeVisible();

  await button(annPage, 'Conversation options').click();
  await button(annPage, 'Block').click();
  await button(annPage.getByRole('dialog', { name: /^Block Ben/ }), 'Block').click();

  await expect(text(benPage, 'This conversation is no longer available.')).toBeVisible();
  await expect(field(benPage, 'Message')).toHaveCount(0);
  await expect(bubble(benPage, 'Before')).toHaveCount(0);
  const socket = await ben.connect();
  socket.send('message.send', { conversationId, clientId: 'after', text: 'After' });
  expect(await socket.next('message.rejected')).toMatchObject({ code: 'not_found' });

  await button(benPage, 'Back').click();
  await openTab(benPage, 'People');
  const answered = benPage.waitForResponse((response) => response.url().includes(`q=${ann.username}`));
  await search.fill(ann.username);
  expect((await (await answered).json()).items).toEqual([]);
  await expect(text(benPage, `@${ann.username}`)).toHaveCount(0);
});

test('the inbox accepts, declines in silence and reports, and a sent request can be withdrawn', async ({
  server,
  openApp,
}) => {
  const [ann, ben, cat, dan, eve] = await Promise.all(
    ['Ann', LONG_NAME, 'Cat', 'Dan', 'Eve'].map((name) => server.join(name, { bio: 'Volleyball and long walks.' })),
  );
  await dan.post('/requests', { kind: 'chat', toId: ann.id, firstMessage: 'Buy my sunscreen' });
  await cat.post('/requests', { kind: 'chat', toId: ann.id, firstMessage: 'Hello! Do you know the lake?' });
  await ann.post('/requests', { kind: 'friend', toId: eve.id });
  const page = await openApp(ann, 'chats');
  await expect(text(page, '2 requests are waiting')).toBeVisible();
  await inspect(page, 'chats-new');

  await ben.post('/requests', { kind: 'friend', toId: ann.id });
  await button(page.getByRole('alert'), new RegExp(LONG_NAME)).click();
  await expect(button(page, `Accept: Friend request, ${LONG_NAME}`)).toBeVisible();
  await inspect(page, 'chats-requests');

  await button(page, `Accept: Friend request, ${LONG_NAME}`).click();
  await button(page, 'Decline: Chat request, Cat').click();
  await button(page, 'Report: Chat request, Dan').click();
  await button(page, /spam/i).click();
  await expect(text(page, 'No requests')).toBeVisible();
  expect((await cat.get('/requests?box=out')).items).toMatchObject([{ state: 'pending' }]);

  await openTab(page, 'Sent');
  await expect(text(page, 'Waiting for an answer')).toBeVisible();
  await inspect(page, 'chats-sent');
  await button(page, 'Withdraw: Friend request, Eve').click();
  await button(page, 'Withdraw').click();
  await expect(text(page, 'Nothing waiting')).toBeVisible();

  await button(page, 'Friends').click();
  await expect(button(page, `Ask ${LONG_NAME} to chat`)).toBeVisible();
  await inspect(page, 'friends');
  await button(page, `More about ${LONG_NAME}`).click();
  await button(page, 'Unfriend').click();
  await button(page.getByRole('dialog', { name: /^Remove/ }), 'Unfriend').click();
  await expect(text(page, 'No friends yet')).toBeVisible();
});

test('a notice hides the words and opens the chat; badges agree across devices and respect mute', async ({
  server,
  openApp,
}) => {
  const [ann, ben] = [await server.join('Ann'), await server.join('Ben')];
  const conversationId = await openChat(ann, ben);
  const [phone, tablet] = [await openApp(ann, 'people'), await openApp(ann, 'chats')];
  const chatsTab = (name) => tablet.getByRole('tab', { name, exact: true });
  await expect(button(tablet, /^Ben, /)).toBeVisible();

  await sendAs(ben, conversationId, 'One', 'A secret');
  await expect(button(phone, 'New message from Ben')).toBeVisible();
  await expect(text(phone, 'A secret')).toHaveCount(0);
  await expect(chatsTab('Chats, 2 new')).toBeVisible();
  await expect(button(tablet, 'Ben, 2 unread, A secret')).toBeVisible();
  await button(phone, 'New message from Ben').click();
  await expect(text(phone, 'New messages')).toBeVisible();
  await expect(chatsTab('Chats')).toBeVisible();

  await button(phone, 'Conversation options').click();
  await button(phone, 'Mute').click();
  await expect(button(tablet, /^Ben, Muted/)).toBeVisible();
  await button(phone, 'Back').click();
  await sendAs(ben, conversationId, 'Quietly');
  await expect(button(tablet, 'Ben, 1 unread, Muted, Quietly')).toBeVisible();
  await expect(chatsTab('Chats')).toBeVisible();
  await inspect(tablet, 'chats');
});
