import { keepAppleToken, releaseAppleTokens, revokeAppleTokens } from './appleTokens.js';
import { purgeDeletedAccounts } from './deletion.js';
import { exportAccount } from './export.js';
import { routes } from './routes.js';

export const account = {
  routes,
  exportData: exportAccount,
  sweeps: [purgeDeletedAccounts, revokeAppleTokens],
  on: { signedInWithApple: keepAppleToken, deleted: releaseAppleTokens },
};
