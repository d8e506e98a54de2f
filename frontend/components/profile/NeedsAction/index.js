import { useNavigation } from '@react-navigation/native';
import { Fragment, useState } from 'react';
import { backlogOf, meterFaultOf, reasonsFor, REWORK_STATUSES, STEP_WORDS } from '@rules';
import { useClock } from '@/components/hooks/useClock';
import { useOpenRework } from '@/components/installers/BoardTools';
import HandledSheet from '@/components/installers/HandledSheet';
import OffSheet from '@/components/installers/OffSheet';
import { openJobsOf } from '@/components/installers/presence';
import { Card, Divider, LinkRow, Section } from '@/components/ui';
import { statusLooks } from '@/styles/tokens';
import { Item, Remedy } from './Item';
import Reason from './Reason';

/** `assignAll` and `handOver` are missing for staff, who cannot reassign. */
export default function NeedsAction(props) {
  const { installer, assignAll, handOver } = props;
  const { counts, orgId, meterFaults = [] } = installer;
  const navigation = useNavigation();
  const clock = useClock();
  const openRework = useOpenRework(orgId);
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);
  const openMeter = (serial) => () => navigation.push('Meter', { serial });

  const reasons = reasonsFor(installer, clock.now, clock.timeZone);
  const waiting = backlogOf(installer)
    .filter(({ kind }) => !reasons.some((reason) => reason.kind === kind))
    .map((reason) => ({ ...reason, canWait: true }));
  const rework = REWORK_STATUSES.filter((status) => counts[status]);

  const items = [
    ...[...reasons, ...waiting].map((reason) => (
      <Reason key={reason.kind} {...props} reason={reason} openSheet={setSheet} />
    )),
    ...meterFaults.map(({ serial, reason }) => (
      <Item
        key={serial}
        {...statusLooks.failed}
        title={`${meterFaultOf(reason).label}: ${serial}`}
        onPress={openMeter(serial)}
      >
        {assignAll && <Remedy label={STEP_WORDS.change_meter.action} onPress={openMeter(serial)} />}
      </Item>
    )),
    rework.length > 0 && (
      <LinkRow
        key="rework"
        icon="repeat"
        tone="rework"
        title={rework.map((status) => `${counts[status].toLocaleString('en')} ${status}`).join(', ')}
        text="In the company’s rework list."
        onPress={openRework}
      />
    ),
  ].filter(Boolean);

  return (
    <Section title="Needs action">
      <Card>
        {!items.length && <LinkRow icon="checkmark-done" title="Nothing needs action" />}
        {items.map((item, index) => (
          <Fragment key={item.key}>
            {index > 0 && <Divider />}
            {item}
          </Fragment>
        ))}
      </Card>
      {sheet?.reason && <HandledSheet installer={installer} reason={sheet.reason} onClose={close} />}
      {sheet?.off && (
        <OffSheet
          installer={installer}
          onClose={close}
          onSaved={(offUntil) => offUntil && openJobsOf(installer) > 0 && handOver()}
        />
      )}
    </Section>
  );
}
