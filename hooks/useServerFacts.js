import { useQuery } from '@tanstack/react-query';

import { api } from '../services/ApiService';

/** What `GET /server` says this server offers. */
export const useServerFacts = () =>
  useQuery({ queryKey: ['server'], queryFn: () => api.get('/server'), meta: { offline: true } });
