import { Fragment, useState } from 'react';
import { backlogOf, countOf, plural, reasonsFor, REWORK_STATUSES } from '@rules';
import { useDataClock } from '@/components/hooks/useClock';
import { useOpenRework } from '@/components/installers/BoardTools';
import HandledSheet from '@/components/installers/HandledSheet';
import OffSheet from '@/components/installers/OffSheet';
import { openJobsOf } from '@/components/installers/presence';
import { Card, Divider, LinkRow, Section } from '@/components/ui';
import Reason from './Reason';

/** `assignAll` and `handOver` are missing for staff, who cannot reassign. */
export default function NeedsAction(props) {
  const { installer, handOver } = props;
  const { uid, counts, orgId } = installer;
  const clock = useDataClock();
  const openRework = useOpenRework(orgId, uid);
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);

  const reasons = reasonsFor(installer, clock.now, clock.timeZone);
  const waiting = backlogOf(installer)
    .filter(({ kind }) => !reasons.some((reason) => reason.kind === kind))
    .map((reason) => ({ ...reason, canWait: true }));
  const rework = countOf(counts, REWORK_STATUSES);

  const items = [
    ...[...reasons, ...waiting].map((reason) => (
      <Reason key={reason.kind} {...props} reason={reason} openSheet={setSheet} />
    )),
    rework > 0 && (
      <LinkRow
        key="rework"
        icon="repeat"
        tone="rework"
        title={`${plural(rework, 'job')} to rework`}
        text="Failed or rejected, on any day."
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
