import { getFunctionUrl } from '../platform/parameters';

/** The https page that opens the app. Mail clients strip links with a custom scheme. */
export function getLandingPageUrl(): string {
  return getFunctionUrl('openApp');
}
