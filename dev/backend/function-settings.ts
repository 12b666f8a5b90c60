import { type BackendAddresses, LOOPBACK_HOST } from './addresses';
import type { FunctionSettings } from './local-server';

/**
 * Merges the local servers' settings over the defaults. Every declared parameter needs a value, even
 * one with a default, because the emulator prompts for each that is missing.
 */
export function mergeFunctionSettings(
  addresses: BackendAddresses,
  serverSettings: readonly FunctionSettings[],
): Required<FunctionSettings> {
  const parameters = {
    MAIL_FROM: 'Peerlight <no-reply@peerlight.test>',
    // The functions accept a plain http URL on loopback only.
    FUNCTIONS_URL: addresses.functionsUrl.replace(addresses.host, LOOPBACK_HOST),
    FUNCTIONS_REGION: 'us-central1',
    MINIMUM_APP_VERSION: '0.2.0',
    WARM_INSTANCE_COUNT: '0',
    ORGANISATION_CREATOR_DOMAINS: '*',
    DAILY_INVITATION_LIMIT: '1000',
    DAILY_MAIL_LIMIT: '10000',
    APP_STORE_URL: 'https://example.com/app-store/peerlight',
    PLAY_STORE_URL: 'https://example.com/google-play/peerlight',
  };
  const secrets = { ADDRESS_HASH_KEY: 'local-address-hash-key', OIDC_PROVIDERS: '[]' };

  return {
    parameters: Object.assign(parameters, ...serverSettings.map((settings) => settings.parameters)),
    secrets: Object.assign(secrets, ...serverSettings.map((settings) => settings.secrets)),
  };
}
