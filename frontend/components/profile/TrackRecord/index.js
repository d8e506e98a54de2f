import { Fragment } from 'react';
import { View } from 'react-native';
import { plural, RECORD_PERIODS, XLSX_TYPE } from '@rules';
import { useClock } from '@/components/hooks/useClock';
import { useTask } from '@/components/hooks/useTask';
import { useWorkspace } from '@/components/hooks/useWorkspace';
import {
  AppText,
  Bar,
  Button,
  Card,
  Chips,
  Column,
  DayChart,
  Divider,
  Figure,
  LinkRow,
  Notice,
  Pill,
  Problem,
  Row,
  Section,
} from '@/components/ui';
import { offerFile } from '@/services/files';
import FailureReasons from '../FailureReasons';
import styles from './styles';

const PERIOD_OPTIONS = RECORD_PERIODS.map((value) => ({ value, label: `${value} days` }));

/** Each measure gives its figure, or null where there is too little data, and what the figure rests on. */
const MEASURES = [
  {
    label: 'Installs per working day',
    figure: ({ installs, workedDays }) => (workedDays ? (installs / workedDays).toFixed(1) : null),
    basis: ({ installs, workedDays }) => `${plural(installs, 'install')} on ${plural(workedDays, 'day')}`,
  },
  {
    label: 'First-time pass rate',
    figure: ({ passRate }) => (passRate === null ? null : `${Math.round(passRate * 100)}%`),
    basis: ({ firstTimePasses, reviewed }) =>
      reviewed ? `${firstTimePasses} of ${reviewed} reviewed` : 'None reviewed yet',
  },
  {
    label: 'Median time on site',
    figure: ({ medianMinutes }) => (medianMinutes === null ? null : `${Math.round(medianMinutes)} min`),
    basis: ({ timedVisits }) => plural(timedVisits, 'timed visit'),
  },
];

function Comparison({ measure: { label, figure, basis }, record, companyRecord }) {
  return (
    <Row spread wrap role="group" aria-label={label} style={styles.comparison}>
      <Column gap="xs" style={styles.words}>
        <AppText kind="smallStrong">{label}</AppText>
        <AppText kind="small" tone="quiet">
          {basis(record)}
        </AppText>
      </Column>
      <View style={styles.figures}>
        {figure(record) ? (
          <AppText kind="title">{figure(record)}</AppText>
        ) : (
          <AppText kind="smallStrong" tone="quiet">
            Too little data
          </AppText>
        )}
        {!!companyRecord && !!figure(companyRecord) && (
          <AppText kind="small" tone="quiet">
            Company {figure(companyRecord)}
          </AppText>
        )}
      </View>
    </Row>
  );
}

function Outcomes({ record: { installs, verified, rejected } }) {
  const parts = [
    { label: 'verified', count: verified, tone: 'good' },
    { label: 'awaiting review', count: installs - verified - rejected, tone: 'review' },
    { label: 'rejected', count: rejected, tone: 'rework' },
  ];
  return (
    <Column gap="sm">
      <Row wrap style={styles.headline}>
        <Figure value={verified} />
        <AppText>verified, of {plural(installs, 'install')}</AppText>
      </Row>
      <Bar parts={parts} total={installs} />
      <Row wrap gap="xs">
        {parts
          .slice(1)
          .map(({ label, count, tone }) => count > 0 && <Pill key={label} tone={tone} label={`${count} ${label}`} />)}
      </Row>
    </Column>
  );
}

export function ExportButton({ installer: { uid, orgId, displayName, days } }) {
  const { commands } = useWorkspace();
  const { today } = useClock();
  const task = useTask();
  const name = `${displayName.replace(/[^\p{L}\p{N}]+/gu, '-').slice(0, 40)}-${days}-days-to-${today}.xlsx`;
  const exportWork = () =>
    task.run(async () => offerFile(name, XLSX_TYPE, await commands.exportWork(uid, days, orgId)));
  return (
    <>
      <Button
        kind="plain"
        icon="download-outline"
        label={`Export ${days} days as .xlsx`}
        busy={task.busy}
        onPress={exportWork}
      />
      <Problem error={task.error} />
    </>
  );
}

function AwaitedPeriod({ period: { days, error, slow }, shownDays }) {
  if (days === shownDays || !(error || slow)) return null;
  const title = error ? `The last ${days} days could not be loaded` : `Loading the last ${days} days`;
  return (
    <Notice tone="warning" icon="time-outline" title={title} text={`These figures are still for ${shownDays} days.`} />
  );
}

/** The chips name the period of the figures. `period` comes from `usePeriod`. */
export default function TrackRecord({ days, record, companyRecord, period, children }) {
  return (
    <Section
      title="Track record"
      action={<Chips label="Period" options={PERIOD_OPTIONS} value={days} onChange={period.choose} />}
    >
      <AwaitedPeriod period={period} shownDays={days} />
      {record.installs + record.failures === 0 ? (
        <Card>
          <LinkRow
            icon="stats-chart-outline"
            tone="neutral"
            title={`No work in the last ${days} days`}
            text="Figures appear with the first install or failed visit."
          />
        </Card>
      ) : (
        <>
          <Card>
            <Outcomes record={record} />
            <DayChart days={record.installsPerDay} />
            {MEASURES.map((measure) => (
              <Fragment key={measure.label}>
                <Divider />
                <Comparison measure={measure} record={record} companyRecord={companyRecord} />
              </Fragment>
            ))}
          </Card>
          <FailureReasons record={record} companyRecord={companyRecord} />
          {children}
        </>
      )}
    </Section>
  );
}
