import { appVersionSchema, checkAppVersionContract } from '@/domain/releases/app-version';

import { definePublicCallable } from '../platform/callables';
import { readSetting } from '../platform/configuration';
import { appStoreUrl, minimumAppVersion, playStoreUrl } from '../platform/parameters';

export const checkAppVersion = definePublicCallable(checkAppVersionContract, {}, async ({ appVersion }) => {
  const minimumVersion = readSetting(minimumAppVersion, appVersionSchema);
  return {
    isSupported: appVersion.localeCompare(minimumVersion, 'en', { numeric: true }) >= 0,
    appStoreUrl: appStoreUrl.value() || null,
    playStoreUrl: playStoreUrl.value() || null,
  };
});
