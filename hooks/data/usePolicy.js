import { useQuery } from '@tanstack/react-query';

import { api } from '../../services/ApiService';

export const usePolicy = (page) =>
  useQuery({ queryKey: ['policy', page], queryFn: () => api.get(`/policies/${encodeURIComponent(page)}`) });
