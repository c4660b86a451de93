// What reading the feed needs. It is apart from the schemas so that the first screen does not wait for zod.

export const FEED_SCOPES = ['everyone', 'friends'];
export const REACTIONS = ['like', 'sun', 'wave', 'laugh', 'thanks'];
export const HELD_POSTS_PER_CHECK = 100;
