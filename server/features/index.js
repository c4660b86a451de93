import { account } from './account/index.js';
import { auth } from './auth/index.js';
import { backup } from './backup/index.js';
import { blocks } from './blocks/index.js';
import { chat } from './chat/index.js';
import { feed } from './feed/index.js';
import { gifs } from './gifs/index.js';
import { media } from './media/index.js';
import { membership } from './membership/index.js';
import { moderation } from './moderation/index.js';
import { notifications } from './notifications/index.js';
import { people } from './people/index.js';
import { places } from './places/index.js';
import { plans } from './plans/index.js';
import { policies } from './policies/index.js';
import { profile } from './profile/index.js';
import { requests } from './requests/index.js';
import { socket } from './socket/index.js';

/** What a feature may declare is described in docs/architecture.md. */
export const features = [
  socket,
  auth,
  profile,
  membership,
  blocks,
  requests,
  people,
  notifications,
  chat,
  gifs,
  feed,
  places,
  plans,
  moderation,
  policies,
  account,
  media,
  backup,
];
