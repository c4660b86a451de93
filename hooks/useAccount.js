import { useQuery } from '@tanstack/react-query';

import { api } from '../services/ApiService';
import { useSessionStore } from '../stores/sessionStore';

export function useAccountQuery() {
  const signedIn = useSessionStore((state) => Boolean(state.token));
  return useQuery({
    queryKey: ['me'],
    queryFn: () => api.get('/me'),
    enabled: signedIn,
    refetchOnMount: false,
    meta: { offline: true },
  });
}

/** The signed-in member, as `GET /me` gives them. */
export const useAccount = () => useAccountQuery().data;
