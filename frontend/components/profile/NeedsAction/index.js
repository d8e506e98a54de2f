import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { countOf, isStuck, meterFaultOf, OPEN_STATUSES, plural, STEP_WORDS, UNFINISHED_STATUSES } from '@rules';
import { useClock } from '@/components/hooks/useClock';
import { lateRecordInWords, MarkChecked } from '@/components/meters/OnAWall';
import { callPerson, mailPerson } from '@/components/people/contact';
import { Button, Card, Column, Divider, LinkRow, Row, Section } from '@/components/ui';
import { statusLooks } from '@/styles/tokens';
import { SPECIAL_LISTS } from '../specialLists';
import styles from './styles';

function Item({ children, ...row }) {
  return (
    <Column gap="sm">
      <LinkRow {...row} />
      <Row wrap style={styles.remedies}>
        {children}
      </Row>
    </Column>
  );
}

const Remedy = (props) => <Button small harmless kind="plain" {...props} />;

/** Groups of meters that need something. `list` opens them, and `filter` finds them for the picker. */
function groupsOf({ counts, workload, presence }, today) {
  const groups = [
    {
      count: workload.overdue,
      title: 'overdue',
      text: 'Planned for an earlier day and not done.',
      icon: 'time-outline',
      tone: 'warning',
      remedy: 'Reassign',
      list: { only: 'overdue' },
      filter: SPECIAL_LISTS.overdue.filter(today),
    },
    { status: 'failed', text: 'Waiting for a supervisor to assign them again.' },
    { status: 'rejected', text: 'Utility staff sent them back for rework.' },
    {
      count: workload.undelivered,
      title: 'not on the phone yet',
      text: presence.online
        ? 'The phone is fetching them.'
        : 'The installer cannot see these until the phone has signal.',
      icon: 'phone-portrait-outline',
      tone: 'info',
      remedy: 'Reassign',
      list: { only: 'undelivered' },
      filter: SPECIAL_LISTS.undelivered.filter(),
    },
  ];
  const rework = (status) => ({
    count: counts[status],
    title: status,
    ...statusLooks[status],
    remedy: 'Assign again',
    list: { status },
    filter: { statuses: [status] },
  });
  return groups
    .map((group) => (group.status ? { ...group, ...rework(group.status) } : group))
    .filter(({ count }) => count);
}

/** `assignAll` is missing for staff, who cannot reassign. */
export default function NeedsAction({ installer, assignAll, showMeters }) {
  const navigation = useNavigation();
  const clock = useClock();
  const openMeter = (serial) => () => navigation.push('Meter', { serial });
  const contact = installer.phone ? (
    <Remedy icon="call-outline" label="Call" onPress={() => callPerson(installer)} />
  ) : (
    <Remedy icon="mail-outline" label="E-mail" onPress={() => mailPerson(installer)} />
  );
  const held = countOf(installer.counts, UNFINISHED_STATUSES);

  const items = [
    installer.status === 'disabled' && held > 0 && (
      <Item
        key="disabled"
        icon="ban-outline"
        tone="danger"
        title={`Disabled, holds ${plural(held, 'meter')}`}
        text="Nobody can work on these until they are reassigned."
      >
        {assignAll && (
          <Remedy
            label="Reassign"
            aria-label="Reassign all they hold"
            onPress={() => assignAll({ statuses: UNFINISHED_STATUSES })}
          />
        )}
      </Item>
    ),
    ...installer.refusedRecords.map((record) => (
      <Item
        key={record.id}
        icon="warning-outline"
        tone="danger"
        {...lateRecordInWords(record, clock)}
        onPress={openMeter(record.serial)}
      >
        {contact}
        <MarkChecked id={record.id} />
      </Item>
    )),
    ...installer.started
      .filter(({ startedAt }) => isStuck(startedAt, clock.now))
      .map(({ serial, startedAt }) => (
        <Item
          key={serial}
          icon="hourglass-outline"
          tone="danger"
          title={`Stuck on ${serial}`}
          text={`In progress for ${clock.since(startedAt)}.`}
          onPress={openMeter(serial)}
        >
          {contact}
          {assignAll && (
            <Remedy
              label="Reassign"
              aria-label={`Reassign ${serial}`}
              onPress={() => assignAll({ serials: serial, statuses: OPEN_STATUSES })}
            />
          )}
        </Item>
      )),
    ...(installer.meterFaults ?? []).map(({ serial, reason }) => (
      <Item
        key={serial}
        {...statusLooks.failed}
        title={`${meterFaultOf(reason).label}: ${serial}`}
        onPress={openMeter(serial)}
      >
        {assignAll && <Remedy label={STEP_WORDS.change_meter.action} onPress={openMeter(serial)} />}
      </Item>
    )),
    ...groupsOf(installer, clock.today).map(({ count, title, text, icon, tone, remedy, list, filter }) => (
      <Item
        key={title}
        icon={icon}
        tone={tone}
        title={`${count.toLocaleString('en')} ${title}`}
        text={text}
        onPress={() => showMeters(list)}
      >
        {assignAll && <Remedy label={remedy} aria-label={`${remedy}: ${title}`} onPress={() => assignAll(filter)} />}
      </Item>
    )),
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
    </Section>
  );
}
