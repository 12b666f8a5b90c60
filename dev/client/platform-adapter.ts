import type { Persistence } from 'firebase/auth';

import type { AppServices } from '@/lib/services/app-services';

import type { PreviewBridge } from './preview-bridge';

/** What differs between a phone (platform.ts) and the web preview (platform.web.ts). */
export interface PlatformAdapter {
  /** The `host:port` that served the bundle. */
  bundleAuthority: string;
  authPersistence: Persistence;
  serviceOverrides: Partial<AppServices>;
  /** Present only in a page that `npm run screenshots` controls. */
  previewBridge?: PreviewBridge;
}
