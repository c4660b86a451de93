import { useEffect } from 'react';

import { useAccount } from '../useAccount';

const drafts = new Map();

/** A sheet can be swiped away by accident, so what was typed in `field` is there again when it reopens. */
export function useKeptDraft({ subscribe, setValue }, field, name) {
  const key = `${useAccount()?.id} ${name}`;
  useEffect(() => {
    if (drafts.has(key)) setValue(field, drafts.get(key));
    return subscribe({
      name: field,
      formState: { values: true },
      callback: ({ values }) => drafts.set(key, values[field]),
    });
  }, [subscribe, setValue, field, key]);
  return () => drafts.delete(key);
}
