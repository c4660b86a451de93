import { COMMUNITY_ID } from '../../../rules/chat.js';

/** The Community group's id in the database. */
export const COMMUNITY = '00000000-0000-4000-8000-000000000000';

export const storedId = (id) => (id === COMMUNITY_ID ? COMMUNITY : id);
export const publicId = (id) => (id === COMMUNITY ? COMMUNITY_ID : id);
