import type { MailLink, MailMessage } from '@/domain/mail/mail-message';

import { appStoreUrl, playStoreUrl } from '../platform/parameters';

/** Returns the store pages that the deployer has configured. */
export function listStoreLinks(): MailLink[] {
  return [
    { label: 'App Store', url: appStoreUrl.value() },
    { label: 'Google Play', url: playStoreUrl.value() },
  ].filter(({ url }) => url !== '');
}

export function createStoreLinkGroup(): NonNullable<MailMessage['linkGroup']> {
  return { caption: 'No app yet? Get Peerlight for your phone', links: listStoreLinks() };
}
