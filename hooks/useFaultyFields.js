import { createContext, use, useEffect, useRef } from 'react';

/** The views of a form's fields that show an error, as a set. */
export const FaultyFields = createContext();

/** A ref for a field's view, which is listed while `faulty`. */
export function useFaultListing(faulty) {
  const fields = use(FaultyFields);
  const ref = useRef(null);
  useEffect(() => {
    if (!faulty || !fields) return;
    const view = ref.current;
    fields.add(view);
    return () => fields.delete(view);
  }, [faulty, fields]);
  return ref;
}
