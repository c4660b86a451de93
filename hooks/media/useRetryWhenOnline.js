import { useCallback, useEffect, useState } from 'react';

import { onBackOnline } from '../../services/ConnectionService';

/**
 * `attempt` goes up at `retry` or, after `noteFailure`, when the connection returns.
 * As a `key`, it loads a picture again.
 */
export function useRetryWhenOnline() {
  const [{ attempt, failed }, setState] = useState({ attempt: 0, failed: false });
  const retry = useCallback(() => setState({ attempt: attempt + 1, failed: false }), [attempt]);
  useEffect(() => {
    if (failed) return onBackOnline(retry);
  }, [failed, retry]);
  return { attempt, retry, noteFailure: () => setState({ attempt, failed: true }) };
}
