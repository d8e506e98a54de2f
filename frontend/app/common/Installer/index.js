import Screen from '@/components/live/Screen';
import InstallerProfile from '@/components/profile/InstallerProfile';
import { useInstaller } from '../useInstaller';

export default function Installer({ route: { params } }) {
  const installer = useInstaller(params);
  return (
    <Screen wide title={installer?.displayName ?? 'Installer'} subtitle={installer?.orgName ?? 'Installer profile'}>
      <InstallerProfile uid={params.uid} orgId={params.orgId} />
    </Screen>
  );
}
