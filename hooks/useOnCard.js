import { createContext, use } from 'react';

/** True inside a card or a sheet, where another card would be a box in a box. */
export const OnCard = createContext(false);

export const useOnCard = () => use(OnCard);
