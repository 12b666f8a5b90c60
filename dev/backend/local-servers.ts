import type { LocalServerStarter } from './local-server';
import { startMailServer } from './mail-server';
import { startOidcServer } from './oidc-server';
import { startPushServer } from './push-server';

export const LOCAL_SERVER_STARTERS: readonly LocalServerStarter[] = [
  startMailServer,
  startOidcServer,
  startPushServer,
];
