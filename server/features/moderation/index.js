import { eraseOldEvidence, forgetErasedCases } from './evidence.js';
import { memberRoutes } from './memberRoutes.js';

export const moderation = { routes: memberRoutes, sweeps: [eraseOldEvidence], on: { purged: forgetErasedCases } };
