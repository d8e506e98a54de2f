import { useState } from 'react';
import { isOff, listInWords, metresBetween, plural, REWORK_STATUSES, stateOf } from '@rules';
import { useClock, useDataClock } from '@/components/hooks/useClock';
import LiveList from '@/components/live/LiveList';
import { distanceInWords } from '@/components/meters/distance';
import Avatar from '@/components/people/Avatar';
import { AppText, Blank, Card, Column, Row, SearchField } from '@/components/ui';
import { openJobsOf, presenceInWords } from '../presence';
import { matchesSearch } from '../rosterOrder';
import StateLine from '../StateLine';
import styles from './styles';

function distanceTo(meters, { lastLocation }, clock) {
  if (!lastLocation) return 'No location yet';
  const nearest = meters.reduce(
    (least, { customer }) => Math.min(least, metresBetween(lastLocation, customer)),
    Infinity,
  );
  return `${distanceInWords(nearest)} away, as of ${clock.ago(lastLocation.at)}`;
}

const madeLastVisit = ({ uid }, meters) =>
  meters.every(({ status, installerId }) => REWORK_STATUSES.includes(status) && installerId === uid);

function Candidate({ installer, meters, chosen, locked, onChoose }) {
  const clock = useClock();
  const { now, timeZone } = useDataClock();
  const { displayName, presence } = installer;
  return (
    <Card
      role="radio"
      aria-checked={chosen}
      selected={chosen}
      disabled={locked && !chosen}
      onPress={onChoose}
      style={styles.candidate}
    >
      <Row gap="ms">
        <Avatar name={displayName} online={presence.online} />
        <Column gap="xs" grow>
          <Row spread wrap style={styles.headline}>
            <AppText kind="strong">{displayName}</AppText>
            <AppText kind="smallStrong" tone="info">
              {plural(openJobsOf(installer), 'open job')}
            </AppText>
          </Row>
          {madeLastVisit(installer, meters) && <AppText kind="smallStrong">Made the last visit</AppText>}
          <StateLine state={stateOf(installer, now, timeZone)} numberOfLines={1} />
          <AppText kind="small" tone="quiet">
            {distanceTo(meters, installer, clock)}
          </AppText>
          <AppText kind="small" tone="quiet">
            {presenceInWords(installer, clock)}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}

/** Least loaded first, as they stood when it opened, so that the choice does not shuffle. Rework's own installer leads. */
function useLeastLoadedFirst(installers, meters) {
  const [loads, setLoads] = useState(null);
  if (installers && !loads) setLoads(new Map(installers.map((installer) => [installer.uid, openJobsOf(installer)])));
  const loadOf = (one) => (madeLastVisit(one, meters) ? -1 : (loads?.get(one.uid) ?? Number.MAX_SAFE_INTEGER));
  return installers?.slice().sort((a, b) => loadOf(a) - loadOf(b) || a.displayName.localeCompare(b.displayName));
}

function Nobody({ meters, search, absent }) {
  if (!meters.length)
    return <Blank icon="checkmark-done" title="Nothing is left to assign" text="These meters have changed." />;
  if (search) return <Blank icon="search" title="No installer matches" text="Try another name." />;
  if (absent.length) return <Blank icon="moon-outline" title="Everyone else is off that day" />;
  return (
    <Blank
      icon="people-outline"
      title="No other active installer"
      text="Invite one under Installers. They can take jobs once they have signed in."
    />
  );
}

/**
 * A sheet's list of the `candidates`, out of the live `roster`, who could take `meters`. Those who are off on the
 * `day` are found only by the search. `children` stand under it.
 */
export default function InstallerPicker({ roster, candidates, meters, day, chosenUid, locked, onChoose, children }) {
  const [typed, setTyped] = useState('');
  const search = typed.trim();
  const ordered = useLeastLoadedFirst(candidates, meters);
  const isSuggested = (installer) => !isOff(installer, day) || installer.uid === chosenUid;
  const absent = (ordered ?? []).filter((one) => !search && !isSuggested(one)).map(({ displayName }) => displayName);
  const whoIsOff = (
    <AppText kind="small" tone="quiet" centred>
      Off that day: {listInWords(absent, 3)}. A search finds them.
    </AppText>
  );
  return (
    <>
      <Column gap="xs" style={styles.tools}>
        <SearchField label="Search by name" value={typed} onChange={setTyped} />
        {children}
      </Column>
      <LiveList
        live={roster}
        rows={ordered?.filter((one) => (search ? matchesSearch(one, search) : isSuggested(one)))}
        view={`${search} ${day}`}
        keyOf={({ uid }) => uid}
        stampOf={openJobsOf}
        empty={<Nobody meters={meters} search={search} absent={absent} />}
        footer={absent.length ? whoIsOff : undefined}
        renderRow={(installer) => (
          <Candidate
            {...{ installer, meters, locked }}
            chosen={installer.uid === chosenUid}
            onChoose={() => onChoose(installer)}
          />
        )}
      />
    </>
  );
}
