/** Addresses in this domain sign in through the local OpenID provider. */
export const SINGLE_SIGN_ON_DOMAIN = 'sso.example.com';

/** The provider reports `email_verified: false` for an address with this prefix. */
export const UNVERIFIED_ADDRESS_PREFIX = 'unverified';
