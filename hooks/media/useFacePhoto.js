import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { cropSquare } from '../../services/media/crop';
import { pickMedia } from '../../services/media/picker';
import { UploadService } from '../../services/media/UploadService';

async function sendFace({ picked, square }) {
  const face = square ? await cropSquare(picked, square) : picked;
  try {
    return await UploadService.upload(face);
  } finally {
    if (square) await UploadService.discard(face);
  }
}

/** Pick, crop, upload. `cropping` is the picked photo while it waits for its crop; a failure leaves it there. */
export function useFacePhoto(onUploaded) {
  const [cropping, setCropping] = useState(null);

  function finish(picked) {
    setCropping(null);
    UploadService.discard(picked);
  }

  const sending = useMutation({
    mutationFn: sendFace,
    meta: { silent: true },
    onSuccess(media, { picked }) {
      finish(picked);
      onUploaded(media);
    },
  });

  return {
    cropping,
    busy: sending.isPending,
    failure: sending.error,
    async choose(source) {
      const [picked] = await pickMedia({ source, front: true });
      if (!picked) return;
      sending.reset();
      // Most browsers cannot draw a HEIC photo, so it goes to the server whole.
      if (picked.width > 0) setCropping(picked);
      else sending.mutate({ picked });
    },
    confirm: (square) => sending.mutate({ picked: cropping, square }),
    cancel() {
      sending.reset();
      finish(cropping);
    },
  };
}
