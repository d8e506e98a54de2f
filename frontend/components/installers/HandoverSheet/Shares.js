import { metresBetween, plural } from '@rules';
import { useClock } from '@/components/hooks/useClock';
import LiveList from '@/components/live/LiveList';
import { distanceInWords } from '@/components/meters/distance';
import Avatar from '@/components/people/Avatar';
import { AppText, Button, Card, Column, Icon, Row } from '@/components/ui';
import styles from './styles';

function Taker({ share: { taker, load, meters, stays }, todayOnly, locked, onExcuse }) {
  const count = meters.length.toLocaleString('en');
  return (
    <Row gap="ms" testID={`share-${taker.uid}`}>
      <Avatar name={taker.displayName} online={taker.presence.online} />
      <Column gap="xs" grow>
        <AppText kind="strong">{taker.displayName}</AppText>
        <AppText kind="small" tone="info">
          {stays
            ? `Keeps ${count}`
            : `Takes ${count}, has ${todayOnly ? `${load} left today` : plural(load, 'open job')}`}
        </AppText>
      </Column>
      {!stays && (
        <Button
          small
          kind="quiet"
          label="Leave out"
          aria-label={`Leave out ${taker.displayName}`}
          disabled={locked}
          onPress={onExcuse}
        />
      )}
    </Row>
  );
}

function Job({ job: { customer, plannedDate, status }, share: { taker, stays }, locked, onPress }) {
  const { displayName, lastLocation } = taker;
  const clock = useClock();
  const facts = [
    status === 'in_progress' && 'Started',
    plannedDate && clock.dayName(plannedDate),
    lastLocation && `${distanceInWords(metresBetween(lastLocation, customer))} away`,
    customer.name,
  ];
  return (
    <Card
      aria-label={`${customer.address} ${stays ? 'stays with' : 'goes to'} ${displayName}. Change`}
      disabled={locked}
      onPress={onPress}
      style={styles.job}
    >
      <Row>
        <Column gap="xs" grow>
          <AppText kind="smallStrong" numberOfLines={2}>
            {customer.address}
          </AppText>
          <AppText kind="small" tone="quiet" numberOfLines={1}>
            {facts.filter(Boolean).join(' · ')}
          </AppText>
        </Column>
        <Icon name="swap-horizontal" />
      </Row>
    </Card>
  );
}

/** Each taker of a `split`, followed by the jobs that they would get, and last the share that is `staying`. */
export default function Shares({ split, staying, todayOnly, locked, onChange, ...list }) {
  const shares = staying.meters.length ? [...split.shares, staying] : split.shares;
  const rows = shares.flatMap((share) => [{ share }, ...share.meters.map((job) => ({ share, job }))]);
  return (
    <LiveList
      {...list}
      rows={split.isWhole ? rows : []}
      view={split.excused.length}
      keyOf={({ share, job }) => job?.serial ?? share.taker.uid}
      stampOf={({ share }) => share.taker.uid}
      typeOf={({ job }) => (job ? 'job' : 'taker')}
      renderRow={({ share, job }) =>
        job ? (
          <Job job={job} share={share} locked={locked} onPress={() => onChange(job, share.taker)} />
        ) : (
          <Taker share={share} todayOnly={todayOnly} locked={locked} onExcuse={() => split.excuse(share.taker)} />
        )
      }
    />
  );
}
