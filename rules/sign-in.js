export const APP_SCHEME = 'metertracker';

/** The only places to which the sign-in page hands a code. */
export const APP_REDIRECT = `${APP_SCHEME}://signed-in`;
export const WEB_REDIRECT_PATH = '/app/signed-in';
