import { View } from 'react-native';
import { STEP_WORDS } from '@rules';
import { useClock } from '@/components/hooks/useClock';
import { Card, Section, TimelineEntry } from '@/components/ui';
import { customerInWords, editInWords } from '../detailWords';
import { eventReason, eventTitle, eventTone, lateArrival } from '../eventWords';

const by = ({ byName }) => byName && `By ${byName}`;

/** Whose job an entry was about, where that is not the customer on this page. */
function whoseJob({ jobId, customer }, { jobs = [], customer: present }) {
  const then = customer ?? jobs.find(({ id }) => id === jobId);
  return then && (!present || customerInWords(then) !== customerInWords(present)) && `For ${customerInWords(then)}`;
}

const eventEntry = (event, story, clock) => ({
  key: `${event.meterSerial} ${event.version}`,
  at: event.at,
  tone: eventTone(event),
  title: eventTitle(event),
  time: clock.when(event.capturedAt),
  lines: [
    eventReason(event),
    event.meterSerial !== story.serial && `On meter ${event.meterSerial}`,
    event.otherSerial && `Exchanged with ${event.otherSerial}`,
    whoseJob(event, story),
    by(event),
    lateArrival(event, clock),
  ],
});

function editEntry(edit, story, clock) {
  const { jobId, revision, at, changes } = edit;
  const entered = revision === 1 && customerInWords({ name: changes.name.to, address: changes.address.to });
  return {
    key: `${jobId} ${revision}`,
    at,
    tone: 'neutral',
    title: entered ? 'Job entered' : STEP_WORDS.edit.title,
    time: clock.when(at),
    lines: [...(entered ? [entered] : [...editInWords(edit, clock), whoseJob(edit, story)]), by(edit)],
  };
}

/** The meter's own events keep their order by version. The rest go between them by their time. */
function entriesOf(story, clock) {
  const { history, edits = [], jobHistory = [] } = story;
  const entries = history.map((event) => eventEntry(event, story, clock));
  const others = [
    ...jobHistory.filter(({ otherSerial }) => otherSerial !== story.serial).map((one) => eventEntry(one, story, clock)),
    ...edits.map((edit) => editEntry(edit, story, clock)),
  ];
  for (const other of others) entries.splice(entries.findLastIndex(({ at }) => at <= other.at) + 1, 0, other);
  return entries.reverse();
}

/** Every step, correction and edit in the story of a meter, or of a job that has none. */
export default function History({ meter }) {
  const entries = entriesOf(meter, useClock());
  if (!entries.length) return null;
  return (
    <Section title="History">
      <Card>
        <View>
          {entries.map(({ key, at, ...entry }, index) => (
            <TimelineEntry key={key} {...entry} isLast={index === entries.length - 1} />
          ))}
        </View>
      </Card>
    </Section>
  );
}
