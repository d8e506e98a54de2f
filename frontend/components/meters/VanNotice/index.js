import { useMe } from '@/components/hooks/useWorkspace';
import { Notice } from '@/components/ui';

/** Who still has a reassigned meter. It goes when the new holder starts, even while that start is unsent. */
export default function VanNotice({ meter: { status, carrierName, installerId, installerName } }) {
  const isMine = useMe().uid === installerId;
  if (status !== 'assigned' || !carrierName) return null;
  return (
    <Notice
      icon="car-outline"
      title={`Still in ${carrierName}’s van`}
      text={`Unless it has been passed on, ${isMine ? 'collect the meter before you go' : `${installerName} has to collect the meter`}.`}
    />
  );
}
