import { sql } from '../../platform/database/index.js';
import { exportData } from './export.js';
import { eraseFilesOfMember, purgeOldContent, rememberFriendship } from './retention.js';
import { routes } from './routes.js';
import { subjects } from './subjects.js';
import { postIsVisible } from './visibility.js';

export const feed = {
  routes,
  subjects,
  exportData,
  sweeps: [purgeOldContent],
  showsMedia: (now) => sql`media.subject_type in ('post', 'story') and media.moderation <> 'removed'
    and ${postIsVisible(sql`media.subject_id`, now)}`,
  on: { unfriended: rememberFriendship, purged: eraseFilesOfMember },
};
