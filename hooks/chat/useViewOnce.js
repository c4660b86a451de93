import { useEffect, useEffectEvent } from 'react';

import { showError } from '../../services/ErrorService';
import { useDownload } from '../media/useBorrowedFile';
import { useForeground } from '../useForeground';

/** Uses up the member's one view. It gives the file's address for as long as the app stays in front. */
export function useViewOnce(messageId, close) {
  const { uri, error } = useDownload(`/messages/${messageId}/view-once`);
  const foreground = useForeground();
  const leave = useEffectEvent(close);

  useEffect(() => {
    if (error) showError(error);
    if (error || !foreground) leave();
  }, [error, foreground]);

  return foreground ? uri : null;
}
