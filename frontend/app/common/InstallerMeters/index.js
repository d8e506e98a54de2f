import { useClock } from '@/components/hooks/useClock';
import MeterBrowser from '@/components/meters/MeterBrowser';
import { HELD_STATUSES } from '@/components/meters/options';
import { SPECIAL_LISTS } from '@/components/profile/specialLists';
import { useInstaller } from '../useInstaller';

export default function InstallerMeters({ route: { params } }) {
  const installer = useInstaller(params);
  const { today } = useClock();
  const special = SPECIAL_LISTS[params.only];
  const scope = { installerId: params.uid, mapOrgId: installer?.orgId, ...special?.filter(today) };
  return (
    <MeterBrowser
      title={special?.title ?? 'Meters held'}
      subtitle={installer?.displayName}
      statuses={scope.statuses ?? HELD_STATUSES}
      scope={scope}
    />
  );
}
