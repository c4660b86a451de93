import { openChat, say } from '../../server/testing/chat.js';
import { plainPhoto } from '../../server/testing/pictures.js';
import { button, expect, field } from './fixtures.js';

/** Sends messages from another device of the member's. */
export async function sendAs(member, conversationId, ...texts) {
  const socket = await member.connect();
  const messages = [];
  for (const text of texts) messages.push(await say(socket, conversationId, text));
  await socket.close();
  return messages;
}

export async function write(page, words) {
  await field(page, 'Message').fill(words);
  await button(page, 'Send').click();
  await expect(field(page, 'Message')).toBeFocused();
}

/** A bubble is spoken as "Ann: Hello, 14:05, Read". */
export const bubble = (page, words, status = '') =>
  page.getByTestId('messages').getByRole('button', { name: new RegExp(`^[^:]+: ${words},.*${status}$`) });

export async function attachPhoto(page) {
  const buffer = await plainPhoto({ width: 800, height: 600 });
  await attach(page, { name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

export async function attach(page, file) {
  await button(page, 'Attach').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, /^Choose a photo/).click();
  await (await chooser).setFiles(file);
}

/** Ann and Ben, with an open conversation that Ben began. */
export async function pair(server) {
  const [ann, ben] = [await server.join('Ann'), await server.join('Ben')];
  const id = await openChat(ben, ann, 'Hello there');
  return { ann, ben, id, path: `chats/${id}` };
}
