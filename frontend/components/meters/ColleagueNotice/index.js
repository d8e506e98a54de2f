import { useState } from 'react';
import { changeInWords } from '@rules';
import { useClock } from '@/components/hooks/useClock';
import { useMe } from '@/components/hooks/useWorkspace';
import { Notice } from '@/components/ui';
import { eventReason } from '../eventWords';

/** Says so when somebody else has moved the meter on since it was opened here. */
export default function ColleagueNotice({ meter }) {
  const me = useMe();
  const clock = useClock();
  const [openedAt] = useState(meter.version);
  const event = meter.history.at(-1);
  if (meter.version === openedAt || !event || event.byUid === me.uid) return null;
  const what = event.from === 'installed' ? 'this record' : 'this meter';
  return <Notice tone="warning" title={changeInWords(event, what, clock.timeOf(event.at))} text={eventReason(event)} />;
}
