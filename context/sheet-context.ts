import { createContext } from 'react';

/** True in a scrolling sheet, whose background has the colour of a card. */
export const IsOnSheetContext = createContext(false);

/** Receives the time at which a sheet opened, when that sheet unmounts without having been closed. */
export const SheetInterruptionContext = createContext<(openedAt: number) => void>(() => undefined);
