import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { useDataClock } from '@/components/hooks/useClock';
import { useIsDesk } from '@/components/hooks/useIsDesk';
import { useLive } from '@/components/hooks/useLive';
import LiveList from '@/components/live/LiveList';
import InstallerProfile from '@/components/profile/InstallerProfile';
import { Blank, Button, Column, Row, SearchField } from '@/components/ui';
import { resources } from '@/stores/resources';
import BoardLine from '../BoardLine';
import Headings from '../BoardLine/Headings';
import { Invite, Order, ReworkLink, WorkingHours } from '../BoardTools';
import { arrangeRoster, GROUPS, matchesSearch } from '../rosterOrder';
import RosterRow from '../RosterRow';
import TeamTotals from '../TeamTotals';
import styles from './styles';

const stampOf = ({ status, counts, offUntil, workload, pressing }) =>
  JSON.stringify([status, counts, offUntil, workload.refused, pressing[0]?.kind]);

function Nobody({ hasTeam, group, search }) {
  if (!hasTeam) return <Blank icon="people-outline" title="No installers yet" text="Invite one by name and e-mail." />;
  const text = group === 'everyone' ? 'Try another name.' : 'Choose Everyone to see the whole team.';
  if (search || group !== 'attention') return <Blank icon="search" title="Nobody matches" text={text} />;
  return <Blank icon="checkmark-done" title="Nobody needs attention" text={text} />;
}

/** A company's team board. At a desk it is a table, which narrows to stand beside the chosen one's profile. */
export default function Roster({ orgId, header }) {
  const navigation = useNavigation();
  const { params } = useRoute();
  const clock = useDataClock();
  const isDesk = useIsDesk();
  const roster = useLive(resources.roster(orgId));
  const [search, setSearch] = useState('');
  const [order, setOrder] = useState('attention');
  const [group, setGroup] = useState('everyone');
  const chosenUid = isDesk ? params?.installer : undefined;
  const narrow = Boolean(chosenUid);
  const everyone = arrangeRoster(roster.data?.items ?? [], order, clock);
  const rows = roster.data && everyone.filter((one) => GROUPS[group].has(one) && matchesSearch(one, search));
  const choose = (uid) => navigation.setParams({ installer: uid });

  const totals = everyone.length > 0 && (
    <TeamTotals installers={everyone} value={group} onChange={setGroup} few={narrow} />
  );
  const rework = totals && <ReworkLink orgId={orgId} installers={everyone} brief={!isDesk} />;
  const hours = totals && <WorkingHours orgId={orgId} hours={everyone[0].workingHours} brief={!isDesk} />;
  const ordering = totals && <Order value={order} onChange={setOrder} brief={!isDesk} />;
  const renderRow = (installer) =>
    isDesk ? (
      <BoardLine
        installer={installer}
        narrow={narrow}
        selected={installer.uid === chosenUid}
        onPress={() => choose(installer.uid)}
      />
    ) : (
      <RosterRow installer={installer} onPress={() => navigation.navigate('Installer', { uid: installer.uid })} />
    );

  return (
    <View style={styles.panes}>
      <View style={narrow ? styles.side : styles.main}>
        <Column gap="sm" style={styles.tools}>
          {isDesk && header}
          {isDesk && totals}
          <Row>
            <Column grow>
              <SearchField label="Search installers" value={search} onChange={setSearch} />
            </Column>
            {isDesk && !narrow && (
              <>
                {ordering}
                {hours}
                {rework}
              </>
            )}
            {narrow ? (
              <Button small harmless kind="plain" icon="expand-outline" label="Full board" onPress={() => choose()} />
            ) : (
              <Invite orgId={orgId} />
            )}
          </Row>
        </Column>
        {isDesk && rows?.length > 0 && <Headings narrow={narrow} />}
        <LiveList
          live={roster}
          rows={rows}
          view={`${order} ${group} ${search}`}
          flush={isDesk}
          keyOf={({ uid }) => uid}
          stampOf={stampOf}
          header={
            isDesk ? undefined : (
              <>
                {header}
                {totals}
                <Row wrap>
                  {rework}
                  {hours}
                  {ordering}
                </Row>
              </>
            )
          }
          empty={<Nobody hasTeam={everyone.length > 0} group={group} search={search} />}
          renderRow={renderRow}
        />
      </View>
      {narrow && (
        <View style={styles.main}>
          <InstallerProfile key={chosenUid} uid={chosenUid} />
        </View>
      )}
    </View>
  );
}
