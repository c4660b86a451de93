import { useDownload } from './useBorrowedFile';

/** A browser's player cannot send the token, and it must never go in an address, so the clip is fetched first. */
export function useClipSource(url) {
  const onServer = Boolean(url?.startsWith('/'));
  const { uri, error } = useDownload(onServer ? url : null);
  return { source: onServer ? uri : url, error };
}
