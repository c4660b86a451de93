import { usePagedQuery } from '../usePagedQuery';

/** Decisions about the signed-in member, newest first. */
export const useStanding = (options) => usePagedQuery(['standing'], '/me/sanctions', {}, options);
