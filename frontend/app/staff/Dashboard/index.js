import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { countOf, DASHBOARD_DAYS, FITTED_STATUSES, plural, STATUSES } from '@rules';
import { useClock } from '@/components/hooks/useClock';
import { useIsDesk } from '@/components/hooks/useIsDesk';
import { useLive } from '@/components/hooks/useLive';
import { useMe } from '@/components/hooks/useWorkspace';
import Highlight from '@/components/live/Highlight';
import { LivePage } from '@/components/live/LivePage';
import Screen from '@/components/live/Screen';
import { useChangedRows } from '@/components/live/useChangedRows';
import CountTiles from '@/components/meters/CountTiles';
import Flags from '@/components/meters/Flags';
import { STATUSES_IN_ORDER } from '@/components/meters/options';
import { AppText, Button, Card, Column, DayChart, Figure, LinkRow, Panes, Ring, Row, Section } from '@/components/ui';
import { resources } from '@/stores/resources';
import { statusLooks } from '@/styles/tokens';

function Progress({ counts }) {
  const total = countOf(counts, STATUSES);
  const fitted = countOf(counts, FITTED_STATUSES);
  const percent = Math.floor((100 * counts.verified) / total);
  return (
    <Card>
      <Row gap="md" wrap>
        <Ring progress={counts.verified / total} label={`${percent}% verified`}>
          <AppText kind="heading">{percent}%</AppText>
          <AppText kind="tag" tone="quiet">
            verified
          </AppText>
        </Ring>
        <Column gap="xs" grow>
          <Figure value={fitted} />
          <AppText kind="small" tone="quiet">
            of {plural(total, 'meter')} are on a wall
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}

function Pending({ dashboard: { pendingVerifications, oldestPending }, onSeeAll }) {
  const navigation = useNavigation();
  const clock = useClock();
  const arrived = useChangedRows(
    'pending',
    oldestPending,
    ({ serial }) => serial,
    ({ syncedAt }) => syncedAt,
  );
  const seeAll = pendingVerifications > oldestPending.length && (
    <Button small harmless kind="quiet" label="See all" onPress={onSeeAll} />
  );
  return (
    <Section title={`Pending verification · ${pendingVerifications.toLocaleString('en')}`} action={seeAll}>
      <Card>
        {!oldestPending.length && <LinkRow icon="checkmark-done" title="Nothing is waiting for review" />}
        {oldestPending.map(({ serial, installerName, flags, syncedAt }) => (
          <View key={serial}>
            <LinkRow
              {...statusLooks.installed}
              title={serial}
              text={`${installerName} · ${clock.ago(syncedAt)}`}
              onPress={() => navigation.navigate('Meter', { serial })}
            >
              <Flags flags={flags} />
            </LinkRow>
            <Highlight stamp={arrived.get(serial)} />
          </View>
        ))}
      </Card>
    </Section>
  );
}

export default function Dashboard({ navigation }) {
  const me = useMe();
  const isDesk = useIsDesk();
  const live = useLive(resources.dashboard);
  const showMeters = (status) => navigation.navigate('Meters', { status });
  const firstSteps = (
    <Card>
      <LinkRow
        icon="barcode-outline"
        title="Register your first batch"
        text="Then add a company and allocate meters to it."
        onPress={() => navigation.navigate('RegisterBatch')}
      />
    </Card>
  );
  return (
    <Screen wide={isDesk} title="Dashboard" subtitle={me.orgName}>
      <LivePage live={live}>
        {(dashboard) => (
          <>
            {countOf(dashboard.counts, STATUSES) ? <Progress counts={dashboard.counts} /> : firstSteps}
            <CountTiles
              fourAcross={isDesk}
              counts={dashboard.counts}
              statuses={STATUSES_IN_ORDER}
              onOpen={showMeters}
            />
            <Panes beside={isDesk}>
              <Section title={`Installs per day · last ${DASHBOARD_DAYS} days`}>
                <Card>
                  <DayChart days={dashboard.installsPerDay} />
                </Card>
              </Section>

              <Pending dashboard={dashboard} onSeeAll={() => showMeters('installed')} />
            </Panes>
          </>
        )}
      </LivePage>
    </Screen>
  );
}
