/** Addresses in these domains sign in through the local OpenID providers. */
export const SINGLE_SIGN_ON_DOMAIN = 'sso.example.com';
export const GOOGLE_DOMAIN = 'google.example.com';
export const ENTRA_DOMAIN = 'entra.example.com';

/** The provider has not verified an address with this prefix: `email_verified` or `xms_edov` is false. */
export const UNVERIFIED_ADDRESS_PREFIX = 'unverified';
/** An account from outside the company: a consumer account at Google, and a guest in Entra ID. */
export const EXTERNAL_ADDRESS_PREFIX = 'external';
/** An account whose `hd` or `tid` names another company. */
export const OTHER_COMPANY_ADDRESS_PREFIX = 'other-company';
