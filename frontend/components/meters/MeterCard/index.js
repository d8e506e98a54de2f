import { useNavigation } from '@react-navigation/native';
import { isOverdue, OPEN_STATUSES } from '@rules';
import { useClock } from '@/components/hooks/useClock';
import { useMe } from '@/components/hooks/useWorkspace';
import { Card, Divider, Fact, LinkRow, Pill, Row } from '@/components/ui';
import MeterPill from '../MeterPill';
import VanNotice from '../VanNotice';

function deliveryInWords({ status, deliveredAt, history, edits = [] }, clock) {
  if (!OPEN_STATUSES.includes(status)) return null;
  if (deliveredAt) return `On the phone since ${clock.when(deliveredAt)}`;
  const handedOver = history.findLast(({ byUid, installerId }) => byUid !== installerId);
  return edits.at(-1)?.at > handedOver?.at ? 'The new details are not on the phone yet' : 'Not on the phone yet';
}

/** What a meter is, where it stands and who has it. `children` stand at its foot. */
export default function MeterCard({ meter, children }) {
  const clock = useClock();
  const navigation = useNavigation();
  const { role } = useMe();
  const [oversees, isStaff] = [role !== 'installer', role === 'staff'];
  const { installerId } = meter;
  return (
    <Card>
      <Row spread wrap>
        <MeterPill meter={meter} />
        {isOverdue(meter, clock.today) && <Pill tone="warning" icon="time-outline" label="Overdue" />}
      </Row>
      <VanNotice meter={meter} />
      <Fact label="Model">{meter.model}</Fact>
      <Fact label="Manufacturer">{meter.manufacturer}</Fact>
      {oversees && <Fact label="Batch">{meter.batchReference}</Fact>}
      {oversees && <Fact label="Company">{meter.companyName}</Fact>}
      <Fact label="Planned">{meter.plannedDate && clock.dayName(meter.plannedDate)}</Fact>
      {oversees && installerId && (
        <>
          <Divider />
          <LinkRow
            icon="person-outline"
            tone="info"
            title={meter.installerName}
            text={deliveryInWords(meter, clock) ?? 'Installer profile'}
            onPress={() =>
              navigation.navigate('Installer', { uid: installerId, orgId: isStaff ? meter.mapOrgId : undefined })
            }
          />
        </>
      )}
      {children}
    </Card>
  );
}
