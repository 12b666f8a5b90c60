/** Equals `expo.scheme` in app.json. */
export const APP_SCHEME = 'peerlight';

export const APP_LINK = `${APP_SCHEME}://`;
export const ENTER_CODE_LINK = `${APP_SCHEME}://enter-code`;
export const SINGLE_SIGN_ON_LINK = `${APP_SCHEME}://single-sign-on`;
