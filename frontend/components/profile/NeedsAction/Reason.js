import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { UNFINISHED_STATUSES } from '@rules';
import { useClock } from '@/components/hooks/useClock';
import { lookOf } from '@/components/installers/AttentionPills';
import { lateRecordInWords, MarkChecked } from '@/components/meters/OnAWall';
import ResendInvite from '@/components/people/ResendInvite';
import { SPECIAL_LISTS } from '../specialLists';
import { adviceOn } from './advice';
import Handled from './Handled';
import { Contact, Item, Remedy } from './Item';
import StuckJobs from './StuckJobs';

/** One reason with its remedies. One that `canWait` is shown, but asks for nobody's attention. */
export default function Reason({ reason, installer, assignAll, showMeters, handOver, openSheet }) {
  const navigation = useNavigation();
  const clock = useClock();
  const { kind, text: title, canWait } = reason;
  const supervises = Boolean(assignAll);
  if (reason.handled) return <Handled installer={installer} reason={reason} mayUndo={supervises} />;

  const remedy = (label, onPress, more) =>
    supervises && <Remedy label={label} aria-label={`${label}: ${title}`} onPress={onPress} {...more} />;
  const quieten = !canWait && remedy('Handled…', () => openSheet({ reason }), { kind: 'quiet' });

  if (kind === 'stuck') {
    return (
      <StuckJobs installer={installer} assignAll={assignAll}>
        {quieten}
      </StuckJobs>
    );
  }
  if (kind === 'refused') {
    return installer.refusedRecords.map((record, index) => (
      <Item
        key={record.id}
        icon="warning-outline"
        tone="danger"
        {...lateRecordInWords(record, clock)}
        onPress={() => navigation.push('Meter', { serial: record.serial })}
      >
        <Contact installer={installer} />
        <MarkChecked id={record.id} />
        {index === 0 && quieten}
      </Item>
    ));
  }

  const list = SPECIAL_LISTS[kind];
  const buttons = {
    contact: <Contact installer={installer} />,
    handOver: remedy('Hand over', () => handOver(kind === 'behind' ? reason.level : undefined)),
    markOff: remedy('Off until…', () => openSheet({ off: true })),
    giveWork: remedy('Assign jobs', () => navigation.navigate('Tabs', { screen: 'Stock' }, { pop: true })),
    reassignHeld: remedy('Reassign', () => assignAll({ statuses: UNFINISHED_STATUSES }), {
      'aria-label': 'Reassign all they hold',
    }),
    reassignListed: remedy('Reassign', () => assignAll(list.filter(clock.today))),
    resend: <ResendInvite user={installer} />,
  };
  const { remedies, ...row } = adviceOn(kind, installer, clock);
  return (
    <Item
      {...row}
      title={title}
      tone={canWait ? 'info' : lookOf(reason).tone}
      onPress={list && (() => showMeters({ only: kind }))}
    >
      {remedies.map((name) => (
        <Fragment key={name}>{buttons[name]}</Fragment>
      ))}
      {quieten}
    </Item>
  );
}
