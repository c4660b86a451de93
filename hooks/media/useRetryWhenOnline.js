import { useEffect, useState } from 'react';

import { onBackOnline } from '../../services/ConnectionService';

/** After `noteFailure`, `attempt` goes up when the connection returns. As a `key`, it loads a picture again. */
export function useRetryWhenOnline() {
  const [{ attempt, failed }, setState] = useState({ attempt: 0, failed: false });
  useEffect(() => {
    if (failed) return onBackOnline(() => setState({ attempt: attempt + 1, failed: false }));
  }, [attempt, failed]);
  return { attempt, noteFailure: () => setState({ attempt, failed: true }) };
}
