import Screen from '@/components/live/Screen';
import InstallerProfile from '@/components/profile/InstallerProfile';

export default function Installer({ route }) {
  return (
    <Screen title="Installer" subtitle="Profile">
      <InstallerProfile uid={route.params.uid} />
    </Screen>
  );
}
