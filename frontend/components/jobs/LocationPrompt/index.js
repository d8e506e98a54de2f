import PermissionPrompt from '../PermissionPrompt';

/** Shown while a `useFix` is blocked. */
export default function LocationPrompt({ gps }) {
  return (
    gps.blocked && (
      <PermissionPrompt
        what="location"
        why="A job can be started or installed only with location allowed."
        onClose={gps.unblock}
      />
    )
  );
}
