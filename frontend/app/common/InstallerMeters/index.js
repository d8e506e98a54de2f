import { useClock } from '@/components/hooks/useClock';
import MeterBrowser from '@/components/meters/MeterBrowser';
import { HELD_STATUSES } from '@/components/meters/options';
import { SPECIAL_LISTS } from '@/components/profile/specialLists';
import { useInstallerName } from '../useInstallerName';

export default function InstallerMeters({ route: { params } }) {
  const { today } = useClock();
  const special = SPECIAL_LISTS[params.only];
  const scope = { installerId: params.uid, ...special?.filter(today) };
  return (
    <MeterBrowser
      title={special?.title ?? 'Meters held'}
      subtitle={useInstallerName(params.uid)}
      statuses={scope.statuses ?? HELD_STATUSES}
      scope={scope}
    />
  );
}
