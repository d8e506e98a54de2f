import PermissionPrompt from '../PermissionPrompt';

const APPROXIMATE =
  'Only your approximate location is allowed. It can be kilometres off, so it cannot show where a meter is.';

/** Shown while a `useFix` is blocked. */
export default function LocationPrompt({ gps, why = 'A job can be started or installed only with location allowed.' }) {
  if (!gps.blocked) return null;
  const words =
    gps.blocked === 'approximate' ? { what: 'precise location', why: APPROXIMATE } : { what: 'location', why };
  return <PermissionPrompt {...words} onClose={gps.unblock} />;
}
