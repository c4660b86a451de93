import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { api } from '../../services/ApiService';
import { UploadService } from '../../services/media/UploadService';
import { queryClient } from '../../services/QueryService';
import { useMediaPicker } from '../media/useMediaPicker';

const queryKey = ['verification'];
const show = (verification) => queryClient.setQueryData(queryKey, verification);

export function useVerification() {
  const pick = useMediaPicker();
  const [selfie, setSelfie] = useState(null);
  const query = useQuery({ queryKey, queryFn: () => api.get('/me/verification') });
  const start = useMutation({ mutationFn: () => api.post('/me/verification'), onSuccess: show });
  const send = useMutation({
    mutationFn: async () => api.put('/me/verification/selfie', { mediaId: (await UploadService.upload(selfie)).id }),
    onSuccess(verification) {
      setSelfie(null);
      show(verification);
    },
  });

  async function takeSelfie() {
    const [taken] = await pick({ source: 'camera', kinds: ['photo'], limit: 1, front: true });
    if (taken) setSelfie(taken);
  }
  return { query, selfie, start, takeSelfie, send };
}
