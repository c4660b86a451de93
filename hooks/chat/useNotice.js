import { useEffect, useState } from 'react';

import { PushService } from '../../services/PushService';

const NOTICE_MS = 6000;

/** The latest notice, for a few seconds. */
export function useNotice() {
  const [notice, setNotice] = useState(null);
  useEffect(() => PushService.onNotification(setNotice), []);
  useEffect(() => {
    if (!notice) return;
    const timer = setTimeout(setNotice, NOTICE_MS, null);
    return () => clearTimeout(timer);
  }, [notice]);
  return { notice, dismiss: () => setNotice(null) };
}
