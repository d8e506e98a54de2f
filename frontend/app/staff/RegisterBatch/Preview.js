import { batchObjection, LIMITS, plural, problemInWords } from '@rules';
import { Button, Notice } from '@/components/ui';

const PROBLEMS_SHOWN = 5;

export const linesInWords = (lines, most = LIMITS.metersPerRequest) =>
  lines.slice(0, most).map(problemInWords).join('\n');

function Lines({ lines, most, tone = 'warning', title }) {
  return lines.length > 0 && <Notice tone={tone} title={title} text={linesInWords(lines, most)} />;
}

/** It is green only once the server has said that every serial is new. */
function Outcome({ list }) {
  const { serials, problems, duplicates, doubts, check, checkAgain } = list;
  if (list.isTooLong) return <Notice tone="warning" text="That list is too long." />;
  if (problems.length || (list.isTyping && !serials.length)) return null;
  const objection = batchObjection({ serials, problems, duplicates: [] });
  if (objection) return <Notice tone="warning" text={objection.message} />;

  const count = plural(serials.length, 'serial');
  const text = serials.join(', ');
  if (check === 'failed') {
    return (
      <Notice tone="warning" title={`${count} could not be checked against those already registered`} text={text}>
        <Button small kind="plain" label="Check again" onPress={checkAgain} />
      </Notice>
    );
  }
  if (duplicates.length) return null;
  if (check === 'pending') return <Notice title={`Checking ${count}…`} text={text} />;
  return (
    <Notice
      tone={doubts.length ? 'info' : 'good'}
      title={`${count} ${doubts.length ? 'read' : 'ready to register'}`}
      text={text}
    />
  );
}

export default function Preview({ list }) {
  const { problems, duplicates, doubts, leftOut } = list;
  return (
    <>
      <Lines
        lines={problems}
        most={PROBLEMS_SHOWN}
        tone="danger"
        title={`${plural(problems.length, 'line')} cannot be read`}
      />
      <Lines lines={duplicates} title={plural(duplicates.length, 'duplicate')} />
      <Lines lines={doubts} title={`${plural(doubts.length, 'line')} to check`} />
      <Lines lines={leftOut} tone="info" title={`${plural(leftOut.length, 'duplicate')} left out`} />
      <Outcome list={list} />
    </>
  );
}
