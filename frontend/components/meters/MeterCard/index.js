import { useNavigation } from '@react-navigation/native';
import { isOverdue } from '@rules';
import { useClock } from '@/components/hooks/useClock';
import { useMe } from '@/components/hooks/useWorkspace';
import { Card, Divider, Fact, LinkRow, Pill, Row, StatusPill } from '@/components/ui';

/** What a meter is, where it stands and who has it. `children` are further facts. */
export default function MeterCard({ meter, children }) {
  const clock = useClock();
  const navigation = useNavigation();
  const { role } = useMe();
  const [oversees, isStaff] = [role !== 'installer', role === 'staff'];
  const { installerId } = meter;
  const delivery = meter.deliveredAt ? `On the phone since ${clock.when(meter.deliveredAt)}` : 'Not on the phone yet';
  return (
    <Card>
      <Row spread wrap>
        <StatusPill status={meter.status} />
        {isOverdue(meter, clock.today) && <Pill tone="warning" icon="time-outline" label="Overdue" />}
      </Row>
      <Fact label="Model">{meter.model}</Fact>
      {oversees && <Fact label="Company">{meter.companyName}</Fact>}
      <Fact label="Planned">{meter.plannedDate && clock.dayName(meter.plannedDate)}</Fact>
      {children}
      {oversees && installerId && (
        <>
          <Divider />
          <LinkRow
            icon="person-outline"
            tone="info"
            title={meter.installerName}
            text={meter.status === 'assigned' ? delivery : 'Installer profile'}
            onPress={() =>
              navigation.navigate('Installer', { uid: installerId, orgId: isStaff ? meter.mapOrgId : undefined })
            }
          />
        </>
      )}
    </Card>
  );
}
