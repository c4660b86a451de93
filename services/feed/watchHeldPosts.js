import { focusManager } from '@tanstack/react-query';

import { HELD_POSTS_PER_CHECK } from '../../rules/feed';
import { api } from '../ApiService';
import { SocketService } from '../SocketService';
import { dropPost, heldPostIds } from './postCache';

const RECHECK_MS = 30_000;

async function dropVanishedPosts() {
  const unchecked = heldPostIds();
  while (unchecked.length > 0) {
    const asked = unchecked.splice(0, HELD_POSTS_PER_CHECK);
    const { ids: visible } = await api.get('/feed/visible', { ids: asked.join(',') });
    asked.filter((id) => !visible.includes(id)).forEach(dropPost);
  }
}

/**
 * Takes posts that the member may no longer see off the device, without reloading the lists that hold them.
 * It goes by a timer and not by an event, so that a block looks just like a deletion or a hidden profile.
 */
export function watchHeldPosts() {
  // The next check makes up for one that fails.
  const check = () => focusManager.isFocused() && dropVanishedPosts().catch(() => {});
  const timer = setInterval(check, RECHECK_MS);
  const stopListening = SocketService.on('open', check);
  return () => {
    clearInterval(timer);
    stopListening();
  };
}
