import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { hasCustomerDetails, isOverdue } from '@rules';
import { useClock } from '@/components/hooks/useClock';
import { useIsDesk } from '@/components/hooks/useIsDesk';
import { useMe } from '@/components/hooks/useWorkspace';
import { AppText, Card, Column, Icon, Row, Tappable } from '@/components/ui';
import { customerInWords } from '../detailWords';
import MeterPill from '../MeterPill';
import styles from './styles';

export function Checkbox({ serial, checked, onToggle }) {
  if (!onToggle) return <View style={styles.noCheckbox} />;
  return (
    <Tappable
      role="checkbox"
      aria-label={`Select ${serial}`}
      aria-checked={checked}
      onPress={onToggle}
      style={styles.checkbox}
    >
      <Icon name={checked ? 'checkbox' : 'square-outline'} tone={checked ? 'good' : undefined} size={24} />
    </Tappable>
  );
}

const COLUMNS = ['Serial', 'Status', 'Customer or model', 'Company', 'Installer', 'Planned'];

export function TableHeading() {
  return (
    <Row style={styles.heading}>
      {COLUMNS.map((name) => (
        <AppText key={name} kind="label" style={name === 'Customer or model' ? styles.wideCell : styles.cell}>
          {name}
        </AppText>
      ))}
    </Row>
  );
}

function Planned({ meter }) {
  const clock = useClock();
  if (!meter.plannedDate) return null;
  const overdue = isOverdue(meter, clock.today);
  return (
    <AppText kind="small" tone={overdue ? 'warning' : 'quiet'}>
      {clock.dayName(meter.plannedDate)}
      {overdue && ', overdue'}
    </AppText>
  );
}

const customerLine = (meter) => {
  if (meter.status === 'allocated' && !hasCustomerDetails(meter)) return 'Needs customer details';
  return meter.customer ? customerInWords(meter.customer) : meter.model;
};

function Cells({ meter }) {
  const cell = (text, style = styles.cell) => (
    <AppText kind="small" tone="quiet" numberOfLines={1} style={style}>
      {text}
    </AppText>
  );
  return (
    <Row>
      <AppText kind="smallStrong" style={styles.cell}>
        {meter.serial}
      </AppText>
      <Row style={styles.cell}>
        <MeterPill meter={meter} />
      </Row>
      {cell(customerLine(meter), styles.wideCell)}
      {cell(meter.companyName)}
      {cell(meter.installerName)}
      <View style={styles.cell}>
        <Planned meter={meter} />
      </View>
    </Row>
  );
}

function Lines({ meter }) {
  const holder = useMe().role === 'staff' ? (meter.installerName ?? meter.companyName) : meter.installerName;
  return (
    <Column gap="xs">
      <Row spread wrap>
        <AppText kind="strong">{meter.serial}</AppText>
        <MeterPill meter={meter} />
      </Row>
      <AppText kind="small" tone="quiet" numberOfLines={1}>
        {customerLine(meter)}
      </AppText>
      {!!(holder || meter.plannedDate) && (
        <Row spread>
          <AppText kind="small" numberOfLines={1}>
            {holder}
          </AppText>
          <Planned meter={meter} />
        </Row>
      )}
    </Column>
  );
}

/** A card on a phone, a table row at a desk. With `onToggle` it can be selected. */
export function MeterRow({ meter, checked, onToggle }) {
  const navigation = useNavigation();
  const isDesk = useIsDesk();
  return (
    <Card testID={`meter-${meter.serial}`} selected={checked} style={styles.card}>
      {(isDesk || onToggle) && <Checkbox serial={meter.serial} checked={checked} onToggle={onToggle} />}
      <Tappable
        onPress={() => navigation.navigate('Meter', { serial: meter.serial })}
        style={[styles.body, !isDesk && !onToggle && styles.indented]}
      >
        {isDesk ? <Cells meter={meter} /> : <Lines meter={meter} />}
      </Tappable>
    </Card>
  );
}
