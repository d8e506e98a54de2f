import { useNavigation } from '@react-navigation/native';
import { useClock } from '@/components/hooks/useClock';
import { useLive } from '@/components/hooks/useLive';
import LiveList from '@/components/live/LiveList';
import { Blank, Card, LinkRow } from '@/components/ui';
import { resources } from '@/stores/resources';

export default function JobsWithoutMeters({ cancelled }) {
  const navigation = useNavigation();
  const clock = useClock();
  const live = useLive(resources.waitingJobs(cancelled));
  return (
    <LiveList
      live={live}
      keyOf={({ id }) => id}
      stampOf={({ revision }) => revision}
      empty={
        <Blank icon="hourglass-outline" title={cancelled ? 'No cancelled jobs' : 'No job is waiting for a meter'} />
      }
      renderRow={({ id, customer, plannedDate }) => (
        <Card onPress={() => navigation.navigate('Job', { id })}>
          <LinkRow
            title={customer.name}
            text={[customer.address, plannedDate && clock.dayName(plannedDate)].filter(Boolean).join(' · ')}
          />
        </Card>
      )}
    />
  );
}
