import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { api } from '../../services/ApiService';
import { refresh } from '../../services/QueryService';
import { useAccount } from '../useAccount';
import { usePagedQuery } from '../usePagedQuery';

// The id may come from a link.
const pathOf = (memberId) => `/members/${encodeURIComponent(memberId)}`;

export const useMember = (memberId) =>
  useQuery({ queryKey: ['member', memberId], queryFn: () => api.get(pathOf(memberId)) });

export const useMutualFriends = (memberId) =>
  usePagedQuery(['friends', 'mutual', memberId], `${pathOf(memberId)}/mutual-friends`);

/** Fetched afresh, since a moderator may have decided on the photo or the badge. */
export function useOwnProfile() {
  useEffect(() => void refresh('me'), []);
  return useAccount().profile;
}
