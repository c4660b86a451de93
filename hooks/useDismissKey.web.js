import { useEffect, useEffectEvent } from 'react';

export function useDismissKey(dismiss) {
  const onKey = useEffectEvent((event) => event.key === 'Escape' && dismiss());
  useEffect(() => {
    const listener = (event) => onKey(event);
    window.addEventListener('keyup', listener);
    return () => window.removeEventListener('keyup', listener);
  }, []);
}
