import type { Persistence } from 'firebase/auth';
import type { ComponentType } from 'react';

import type { InlineCalendarProps } from '@/components/ui/inline-calendar';
import type { PhotoCache } from '@/lib/profile/photo-store';
import type { AppServices } from '@/lib/services/app-services';

/** What differs between a phone (platform.ts) and the web preview (platform.web.ts). */
export interface PlatformAdapter {
  /** The `host:port` that served the bundle. */
  bundleAuthority: string;
  authPersistence: Persistence;
  /** Replaces the cache on disk. */
  photoCache?: PhotoCache;
  serviceOverrides: Partial<AppServices>;
  /** Replaces the native calendar. */
  calendar?: ComponentType<InlineCalendarProps>;
  /** True in a page that `npm run screenshots` controls. */
  isScreenshotRun?: boolean;
}
