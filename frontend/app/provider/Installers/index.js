import { useMe } from '@/components/hooks/useWorkspace';
import Roster from '@/components/installers/Roster';
import Screen from '@/components/live/Screen';

export default function Installers() {
  const { orgId, orgName } = useMe();
  return (
    <Screen wide title="Installers" subtitle={orgName}>
      <Roster orgId={orgId} />
    </Screen>
  );
}
