import { useMemo, useState } from 'react';
import { useLive } from '@/components/hooks/useLive';
import { useMe } from '@/components/hooks/useWorkspace';
import { resources } from '@/stores/resources';

function openedOut(line, members) {
  const rows = members?.items.map((notification) => ({ id: notification.id, notification, isInRun: true })) ?? [];
  const hasMore = !members || members.nextCursor;
  return [{ ...line, isOpen: true }, ...rows, ...(hasMore ? [{ id: 'rest of run' }] : [])];
}

/** A saved page may be older than the loss of a job, so it tells only of those that are still on the phone. */
function withoutLostJobs(rows, jobs) {
  const held = new Set(jobs?.items.map(({ serial }) => serial));
  return rows.map((row) => {
    const { notification } = row;
    if (!notification || held.has(notification.meterSerial)) return row;
    return { ...row, notification: { ...notification, text: notification.plainText } };
  });
}

/** The list's `rows`: its lines, with the `members` of the one run that `toggle` has opened beneath it. */
export function useLines() {
  const [chosen, setChosen] = useState(null);
  const live = useLive(resources.news);
  const lines = live.data?.items;
  const open = lines?.find(({ id, run }) => run && id === chosen);
  const members = useLive(open && resources.newsRun(open.id));
  const mayHaveLostJobs = useMe().role === 'installer' && Boolean(live.error || live.slow);
  const jobs = useLive(mayHaveLostJobs ? resources.jobs : null).data;

  const rows = useMemo(() => {
    const all = lines?.flatMap((line) => (line === open ? openedOut(line, members.data) : line));
    return all && mayHaveLostJobs ? withoutLostJobs(all, jobs) : all;
  }, [lines, open, members.data, mayHaveLostJobs, jobs]);

  return { live, rows, members, toggle: (id) => setChosen(id === chosen ? null : id) };
}
