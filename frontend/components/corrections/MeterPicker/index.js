import { useState } from 'react';
import { OPEN_STATUSES } from '@rules';
import { useLive } from '@/components/hooks/useLive';
import { useSettled } from '@/components/hooks/useSettled';
import LiveList from '@/components/live/LiveList';
import { customerInWords } from '@/components/meters/detailWords';
import { Blank, Button, Card, Chips, Column, LinkRow, Problem, SearchField, Sheet } from '@/components/ui';
import { resources } from '@/stores/resources';
import styles from './styles';

const FILTERS = { spare: { statuses: ['allocated'], spare: true }, open: { statuses: OPEN_STATUSES } };
const SOURCES = [
  { value: 'spare', label: 'A spare meter' },
  { value: 'open', label: 'Another job’s meter' },
];

const meterInWords = ({ model, customer, installerName }) =>
  [model, customer && customerInWords(customer), installerName].filter(Boolean).join(' · ');

/** Picks a spare meter for a job. One that has a meter, `inPlaceOf`, may also take another open job's. */
export default function MeterPicker({ title, inPlaceOf, action, task, onPick, onClose }) {
  const [source, setSource] = useState('spare');
  const [typed, setTyped] = useState('');
  const [chosen, setChosen] = useState(null);
  const search = useSettled(typed.trim());
  const live = useLive(resources.meters({ ...FILTERS[source], search }), { hold: true });
  const footer = (
    <>
      <Problem error={task?.error} />
      <Button
        meaning={action}
        label={chosen ? `${action} ${chosen.serial}` : 'Choose a meter'}
        disabled={!chosen}
        busy={task?.busy}
        onPress={() => onPick(chosen)}
      />
    </>
  );
  const empty =
    search || source === 'open' ? (
      <Blank icon="search" title="No meters match" />
    ) : (
      <Blank icon="cube-outline" title="No spare meter" text="Release one from its job, or ask the utility for more." />
    );
  return (
    <Sheet title={title} scrolls={false} footer={footer} onClose={onClose}>
      <Column gap="xs" style={styles.tools}>
        <SearchField label="Search by serial" value={typed} onChange={setTyped} />
        {inPlaceOf && <Chips label="From" options={SOURCES} value={source} onChange={setSource} />}
      </Column>
      <LiveList
        live={live}
        rows={live.data?.items.filter(({ serial }) => serial !== inPlaceOf?.serial)}
        keyOf={({ serial }) => serial}
        stampOf={({ revision }) => revision}
        empty={empty}
        renderRow={(meter) => {
          const isChosen = meter.serial === chosen?.serial;
          return (
            <Card role="radio" aria-checked={isChosen} selected={isChosen} onPress={() => setChosen(meter)}>
              <LinkRow title={meter.serial} text={meterInWords(meter)} />
            </Card>
          );
        }}
      />
    </Sheet>
  );
}
