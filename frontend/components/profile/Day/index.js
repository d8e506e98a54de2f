import { useState } from 'react';
import { isOff, plural, shiftDay } from '@rules';
import { useClock } from '@/components/hooks/useClock';
import {
  AppText,
  Awaiting,
  Bar,
  Button,
  Card,
  Column,
  Divider,
  Fact,
  Figure,
  IconButton,
  LinkRow,
  Row,
  Section,
} from '@/components/ui';
import DayPicker from './DayPicker';
import Stops from './Stops';
import styles from './styles';

function Progress({ done, failed, left }) {
  const parts = [
    { label: 'done', count: done, tone: 'good' },
    { label: 'failed', count: failed, tone: 'danger' },
    ...(left === undefined ? [] : [{ label: 'left', count: left }]),
  ];
  return (
    <Column gap="sm" role="group" aria-label={parts.map(({ count, label }) => `${count} ${label}`).join(', ')}>
      <Row gap="md" wrap>
        {parts.map(({ label, count, tone }) => (
          <Row key={label} gap="xs" style={styles.figure}>
            <Figure value={count} kind="title" tone={count ? tone : 'quiet'} />
            <AppText kind="small" tone="quiet">
              {label}
            </AppText>
          </Row>
        ))}
      </Row>
      <Bar parts={parts.slice(0, 2)} total={done + failed + (left ?? 0)} />
    </Column>
  );
}

function Work({ work: { stops, done, failed, left }, isToday }) {
  const total = done + failed + (left ?? 0);
  if (!total) {
    const title = isToday ? 'Nothing planned today' : 'No visits on this day';
    return <LinkRow icon="calendar-outline" tone="neutral" title={title} />;
  }
  return (
    <>
      <Progress done={done} failed={failed} left={left} />
      <Stops stops={stops} total={total} />
    </>
  );
}

function Ahead({ installer, tomorrow }) {
  const [count, { undated }] = [installer.plannedTomorrow, installer.workload];
  const off = isOff(installer, tomorrow);
  return (
    <>
      <Divider />
      <Fact label="Tomorrow">{`${count ? plural(count, 'job') : 'Nothing'} planned${off ? ', day off' : ''}`}</Fact>
      <Fact label="With no date">{undated > 0 && plural(undated, 'job')}</Fact>
    </>
  );
}

/** `day` comes from `useDay`, and `work` is its stops and figures once they have loaded. */
export default function Day({ installer, day: { date, isToday, choose, live }, work }) {
  const clock = useClock();
  const [picking, setPicking] = useState(false);
  const [before, after] = [shiftDay(date, -1), shiftDay(date, 1)];
  const controls = (
    <Row wrap style={styles.controls}>
      {!isToday && <Button small harmless kind="quiet" label="Today" onPress={() => choose(null)} />}
      <IconButton label="Day before" icon="chevron-back" tone="neutral" onPress={() => choose(before)} />
      <IconButton label="Choose a day" icon="calendar-outline" tone="neutral" onPress={() => setPicking(true)} />
      <IconButton
        label="Day after"
        icon="chevron-forward"
        tone="neutral"
        disabled={isToday}
        onPress={() => choose(after)}
      />
    </Row>
  );
  return (
    <Section title={clock.dayName(date)} action={controls}>
      <Card>
        {work ? <Work key={date} work={work} isToday={isToday} /> : <Awaiting live={live} />}
        {isToday && installer.plannedTomorrow !== undefined && <Ahead installer={installer} tomorrow={after} />}
      </Card>
      {picking && <DayPicker date={date} choose={choose} onClose={() => setPicking(false)} />}
    </Section>
  );
}
