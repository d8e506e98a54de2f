import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { plural } from '@rules';
import { useClock } from '@/components/hooks/useClock';
import { useIsDesk } from '@/components/hooks/useIsDesk';
import { useLive } from '@/components/hooks/useLive';
import LiveList from '@/components/live/LiveList';
import InviteSheet from '@/components/people/InviteSheet';
import InstallerProfile from '@/components/profile/InstallerProfile';
import { AppText, Blank, Button, Chips, Column, Row, SearchField } from '@/components/ui';
import { resources } from '@/stores/resources';
import { arrangeRoster, matchesSearch } from '../rosterOrder';
import RosterRow from '../RosterRow';
import styles from './styles';

const ORDER_OPTIONS = [
  { value: 'attention', label: 'Attention first' },
  { value: 'name', label: 'Name' },
  { value: 'load', label: 'Load' },
];

const stampOf = ({ status, counts, workload }) => JSON.stringify([status, counts, workload.refused]);

function Summary({ installers }) {
  const needing = installers.filter(({ reasons }) => reasons.length).length;
  const online = installers.filter(({ presence }) => presence.online).length;
  return (
    <AppText kind="small" tone="quiet">
      {plural(installers.length, 'installer')} · {online} online ·{' '}
      {needing ? `${needing} ${needing === 1 ? 'needs' : 'need'} attention` : 'nobody needs attention'}
    </AppText>
  );
}

/** A company's installers. At a desk the chosen one's profile stands beside the list. */
export default function Roster({ orgId, header }) {
  const navigation = useNavigation();
  const clock = useClock();
  const isDesk = useIsDesk();
  const roster = useLive(resources.roster(orgId));
  const [search, setSearch] = useState('');
  const [order, setOrder] = useState('attention');
  const [inviting, setInviting] = useState(false);
  const chosenUid = useRoute().params?.installer;
  const everyone = roster.data && arrangeRoster(roster.data.items, { search: '', order }, clock);
  const rows = roster.data && everyone.filter((installer) => matchesSearch(installer, search));
  // Chosen once: the profile must not change by itself when the order does.
  const firstUid = rows?.[0]?.uid;
  useEffect(() => {
    if (isDesk && !chosenUid && firstUid) navigation.setParams({ installer: firstUid });
  }, [isDesk, chosenUid, firstUid, navigation]);

  const open = (uid) => (isDesk ? navigation.setParams({ installer: uid }) : navigation.navigate('Installer', { uid }));
  const empty = search ? (
    <Blank icon="search" title="Nobody matches" text="Try another name." />
  ) : (
    <Blank icon="people-outline" title="No installers yet" text="Invite one by name and e-mail." />
  );

  return (
    <View style={styles.panes}>
      <View style={isDesk ? styles.side : styles.main}>
        <Column gap="xs" style={styles.tools}>
          <Row>
            <Column grow>
              <SearchField label="Search installers" value={search} onChange={setSearch} />
            </Column>
            <Button
              small
              harmless
              icon="person-add-outline"
              label="Invite"
              aria-label="Invite installer"
              onPress={() => setInviting(true)}
            />
          </Row>
          <Chips label="Order" options={ORDER_OPTIONS} value={order} onChange={setOrder} />
        </Column>
        <LiveList
          live={roster}
          rows={rows}
          view={`${order} ${search}`}
          keyOf={({ uid }) => uid}
          stampOf={stampOf}
          header={
            <>
              {header}
              {everyone?.length > 0 && <Summary installers={everyone} />}
            </>
          }
          empty={empty}
          renderRow={(installer) => (
            <RosterRow
              installer={installer}
              selected={isDesk && installer.uid === chosenUid}
              onPress={() => open(installer.uid)}
            />
          )}
        />
      </View>
      {isDesk && <View style={styles.main}>{chosenUid && <InstallerProfile key={chosenUid} uid={chosenUid} />}</View>}
      {inviting && <InviteSheet orgId={orgId} onClose={() => setInviting(false)} />}
    </View>
  );
}
