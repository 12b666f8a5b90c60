import * as z from 'zod/mini';

import type { StorageKey } from '@/lib/storage/member-storage';

export const SETUP_HIDDEN_KEY: StorageKey<boolean> = {
  area: 'setting',
  name: 'setup/hidden',
  schema: z.boolean(),
};

export const SETUP_SETTINGS_OPENED_KEY: StorageKey<boolean> = {
  area: 'setting',
  name: 'setup/settings-opened',
  schema: z.boolean(),
};
