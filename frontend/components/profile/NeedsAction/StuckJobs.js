import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { isStuck, OPEN_STATUSES } from '@rules';
import { useDataClock } from '@/components/hooks/useClock';
import { useLive } from '@/components/hooks/useLive';
import { Column } from '@/components/ui';
import { resources } from '@/stores/resources';
import { Contact, Item, Remedy } from './Item';

const AT_FIRST = 2;
const MORE = 20;

/** Every job that was started too long ago, oldest first. `children` stand among the first one's remedies. */
export default function StuckJobs({ installer, assignAll, children }) {
  const navigation = useNavigation();
  const clock = useDataClock();
  const [shown, setShown] = useState(AT_FIRST);
  const { uid, counts, started } = installer;
  // The profile brings only the first few.
  const isCut = counts.in_progress > started.length;
  const all = useLive(isCut ? resources.allMeters({ installerId: uid, statuses: ['in_progress'] }) : null);
  const stuck = (all.data?.items ?? started)
    .filter(({ startedAt }) => isStuck(startedAt, clock.now))
    .sort((a, b) => a.startedAt.localeCompare(b.startedAt));
  return (
    <Column gap="ms">
      {stuck.slice(0, shown).map(({ serial, startedAt, customer }, index) => (
        <Item
          key={serial}
          icon="hourglass-outline"
          tone="danger"
          title={`Stuck on ${serial}`}
          text={`In progress for ${clock.since(startedAt)}, at ${customer.address}.`}
          onPress={() => navigation.push('Meter', { serial })}
        >
          {index === 0 && <Contact installer={installer} />}
          {assignAll && (
            <Remedy
              label="Reassign"
              aria-label={`Reassign ${serial}`}
              onPress={() => assignAll({ serials: serial, statuses: OPEN_STATUSES })}
            />
          )}
          {index === 0 && children}
        </Item>
      ))}
      {stuck.length > shown && (
        <Remedy
          kind="quiet"
          label={`Show ${stuck.length > shown + MORE ? 'more of the' : 'all'} ${stuck.length} stuck jobs`}
          onPress={() => setShown(shown + MORE)}
        />
      )}
    </Column>
  );
}
