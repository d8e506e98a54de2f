import { AppText, Button, Sheet } from '@/components/ui';
import { openSystemSettings, settingsHint } from '@/services/host';

export default function PermissionPrompt({ what, why, onClose }) {
  // Left open, it would greet a user who has just allowed it with the same request.
  function openSettings() {
    onClose();
    openSystemSettings();
  }

  const footer = openSystemSettings ? (
    <Button harmless icon="settings-outline" label="Open settings" onPress={openSettings} />
  ) : (
    <Button harmless label="OK" onPress={onClose} />
  );
  return (
    <Sheet title={`Allow ${what} in settings`} onClose={onClose} footer={footer}>
      <AppText>{why}</AppText>
      <AppText tone="quiet">{settingsHint}</AppText>
    </Sheet>
  );
}
