import { createContext } from 'react';

/** `true` while the device has no connection. Screen and TabScreen read it to show OfflineBanner. */
export const OfflineContext = createContext(false);
