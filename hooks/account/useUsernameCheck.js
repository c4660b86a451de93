import { useQuery } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';

import { username as usernameRule } from '../../rules/profile';
import { api } from '../../services/ApiService';

/** `available` once the server has answered for what is typed now, or the `problem` that rules it out. */
export function useUsernameCheck(typed) {
  const [settled] = useDebounce(typed, 400);
  const { data: username, error } = usernameRule.safeParse(settled);
  const { data } = useQuery({
    queryKey: ['username', username],
    queryFn: () => api.get('/me/username-check', { username }),
    enabled: Boolean(username),
  });
  if (!typed || typed !== settled) return {};
  return { available: data?.available, problem: error?.issues[0].message };
}
