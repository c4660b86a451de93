import { useDebounce } from 'use-debounce';

const TYPING_PAUSE_MS = 250;

/** What is in a search field, once the typing pauses. */
export const useSearchTerm = (typed) => useDebounce(typed.trim(), TYPING_PAUSE_MS)[0];
