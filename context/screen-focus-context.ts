import { createContext } from 'react';

/** Unlike `useIsFocused`, this is also readable outside a navigator's screen, where it is true. */
export const IsScreenFocusedContext = createContext(true);
