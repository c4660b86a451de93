import { forgetExpiredCodes } from './codes.js';
import { applyConfiguredModerators, moderatorCommand } from './moderators.js';
import { routes } from './routes.js';
import { forgetIdleSessions } from './sessions.js';

export const auth = {
  routes,
  sweeps: [forgetExpiredCodes, forgetIdleSessions],
  commands: { moderator: moderatorCommand },
  on: { started: applyConfiguredModerators },
};
