const MINUTE = 60_000;
const HOUR = 60 * MINUTE;

/** Every rate limit and cap: how many uses fit in how many milliseconds. */
export const ALLOWANCES = {
  codesPerAddress: { uses: 5, per: 15 * MINUTE },
  codesPerAddressDaily: { uses: 20, per: 24 * HOUR },
  codesPerIp: { uses: 30, per: HOUR },
  signInsPerIp: { uses: 60, per: 15 * MINUTE },
  requestsDaily: { uses: 30, per: 24 * HOUR },
  requestsDailyWhenNew: { uses: 10, per: 24 * HOUR },
  framesPerSocket: { uses: 600, per: MINUTE / 4 },
  uploads: { uses: 300, per: HOUR },
  uploadsBeforeJoining: { uses: 20, per: HOUR },
  clipsDaily: { uses: 50, per: 24 * HOUR },
  usernameChecks: { uses: 60, per: 10 * MINUTE },
  newPlans: { uses: 30, per: 24 * HOUR },
  reports: { uses: 60, per: HOUR },
  exports: { uses: 5, per: HOUR },
  posts: { uses: 60, per: HOUR },
  postComments: { uses: 40, per: 10 * MINUTE },
  writes: { uses: 300, per: MINUTE },
  placeSuggestions: { uses: 10, per: 24 * HOUR },
};
