import { createContext } from 'react';

/** True in a scrolling sheet, whose background has the colour of a card. */
export const IsOnSheetContext = createContext(false);
