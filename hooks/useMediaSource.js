import { useMemo } from 'react';

import { authHeaders } from '../services/ApiService';
import { serverAddress } from '../services/serverAddress';

/** A source for expo-image, kept stable because the web fetches again whenever it changes. */
export function useMediaSource(url, size) {
  return useMemo(() => {
    if (!url) return null;
    if (!url.startsWith('/')) return { uri: url };
    return { uri: serverAddress + url + (size ? `?size=${size}` : ''), headers: authHeaders() };
  }, [url, size]);
}
