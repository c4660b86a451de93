import { useEffect, useEffectEvent, useState } from 'react';

import { deviceFiles } from '../../services/media/deviceFiles';
import { download } from '../../services/media/download';

/** `{uri, error}` of the file that `key` names. It is released when the key changes or the caller unmounts. */
function useBorrowedFile(key, borrow) {
  const [result, setResult] = useState({});
  const start = useEffectEvent(borrow);
  useEffect(() => {
    if (!key) return;
    const interest = new AbortController();
    const show = (outcome) => interest.signal.aborted || setResult({ key, ...outcome });
    const borrowing = start(interest.signal).then(
      (file) => (show({ uri: file.uri }), file),
      (error) => void show({ error }),
    );
    return () => {
      interest.abort();
      borrowing.then((file) => file?.release());
      setResult({});
    };
  }, [key]);
  return result.key === key ? result : {};
}

/** A file on our server, fetched exactly once and erased afterwards, as view-once media needs. */
export const useDownload = (path) => useBorrowedFile(path, (signal) => download(path, { signal }));

/** A picked or kept file. A kept file's own `uri` does not outlive a restart. */
export function useLocalFile(local) {
  const kept = useBorrowedFile(local.keptAs, () => deviceFiles.open(local));
  return local.keptAs ? kept : { uri: local.uri };
}
