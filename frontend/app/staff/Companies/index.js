import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { countOf, OPEN_STATUSES, plural, REWORK_STATUSES, STATUSES } from '@rules';
import { useLive } from '@/components/hooks/useLive';
import { useWorkspace } from '@/components/hooks/useWorkspace';
import LiveList from '@/components/live/LiveList';
import Screen from '@/components/live/Screen';
import CompanySheet from '@/components/people/CompanySheet';
import { AppText, Bar, Blank, Button, Card, Icon, Pill, Row } from '@/components/ui';
import { resources } from '@/stores/resources';

function CompanyRow({ company: { id, name, active, counts, installers } }) {
  const navigation = useNavigation();
  const total = countOf(counts, STATUSES);
  const parts = [
    { label: 'verified', count: counts.verified, tone: 'good' },
    { label: 'pending', count: counts.installed, tone: 'review' },
    { label: 'open', count: countOf(counts, OPEN_STATUSES), tone: 'info' },
    { label: 'to redo', count: countOf(counts, REWORK_STATUSES), tone: 'danger' },
    { label: 'in stock', count: counts.allocated, tone: 'stock' },
  ];
  return (
    <Card testID={`company-${name}`} onPress={() => navigation.navigate('Company', { id })}>
      <Row spread>
        <AppText kind="heading">{name}</AppText>
        {active ? <Icon name="chevron-forward" /> : <Pill tone="warning" label="Inactive" />}
      </Row>
      <AppText kind="small" tone="quiet">
        {plural(total, 'meter')} · {plural(installers, 'installer')}
      </AppText>
      <Bar parts={parts} total={total} />
      <Row wrap gap="xs">
        {parts.map(
          ({ label, count, tone }) =>
            count > 0 && <Pill key={label} tone={tone} label={`${count.toLocaleString('en')} ${label}`} />,
        )}
      </Row>
    </Card>
  );
}

export default function Companies({ navigation }) {
  const { commands } = useWorkspace();
  const live = useLive(resources.companyProgress);
  const [adding, setAdding] = useState(false);
  const toolbar = (
    <Row wrap>
      <Button small grow harmless icon="add" label="Add company" onPress={() => setAdding(true)} />
      <Button
        small
        grow
        harmless
        kind="plain"
        icon="people-outline"
        label="Users"
        onPress={() => navigation.navigate('Users')}
      />
    </Row>
  );
  return (
    <Screen title="Companies" subtitle="Meter access providers" toolbar={toolbar}>
      <LiveList
        live={live}
        rows={live.data?.items.filter(({ type }) => type === 'map').sort((a, b) => a.name.localeCompare(b.name))}
        keyOf={({ id }) => id}
        stampOf={(company) => JSON.stringify(company)}
        empty={
          <Blank icon="business-outline" title="No companies yet" text="Add the providers that install your meters." />
        }
        renderRow={(company) => <CompanyRow company={company} />}
      />
      {adding && (
        <CompanySheet
          title="Add company"
          subtitle="Then invite its supervisors under Users."
          action="Add"
          save={commands.addCompany}
          onClose={() => setAdding(false)}
        />
      )}
    </Screen>
  );
}
