import { useClock } from '@/components/hooks/useClock';
import { useLive } from '@/components/hooks/useLive';
import LiveList from '@/components/live/LiveList';
import Screen from '@/components/live/Screen';
import { ActivityRow, toTimeline } from '@/components/profile/Activity';
import { Blank } from '@/components/ui';
import { resources } from '@/stores/resources';
import { useInstaller } from '../useInstaller';

export default function InstallerActivity({ route: { params } }) {
  const installer = useInstaller(params);
  const live = useLive(resources.activity(params.uid, params.orgId));
  const clock = useClock();
  return (
    <Screen title="Activity" subtitle={installer?.displayName}>
      <LiveList
        live={live}
        rows={live.data && toTimeline(live.data.items, clock)}
        keyOf={({ id }) => id}
        stampOf={({ id }) => id}
        empty={<Blank icon="pulse" title="No activity yet" />}
        renderRow={(row) => <ActivityRow row={row} />}
      />
    </Screen>
  );
}
