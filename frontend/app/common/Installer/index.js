import Screen from '@/components/live/Screen';
import InstallerProfile from '@/components/profile/InstallerProfile';
import { useInstallerName } from '../useInstallerName';

export default function Installer({ route: { params } }) {
  return (
    <Screen wide title={useInstallerName(params.uid) ?? 'Installer'} subtitle="Installer profile">
      <InstallerProfile uid={params.uid} />
    </Screen>
  );
}
