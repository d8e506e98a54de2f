import { useEffect, useMemo, useState } from 'react';
import { batchObjection, duplicateLines, LIMITS, reviewSerialList } from '@rules';
import { useReconnect } from '@/components/hooks/useReconnect';
import { useSettled } from '@/components/hooks/useSettled';
import { useWorkspace } from '@/components/hooks/useWorkspace';

const review = (text) => reviewSerialList(text.length > LIMITS.pastedListLength ? '' : text);
const withoutAny = (unwanted, serials) => serials.filter((serial) => !unwanted.has(serial));

/** Asks which serials are registered. The last answer stays while the next is awaited, or cannot be had. */
function useRegistered(serials) {
  const { commands } = useWorkspace();
  const [round, setRound] = useState(0);
  const [answer, setAnswer] = useState({ registered: new Set() });
  const checkAgain = () => setRound((last) => last + 1);
  useReconnect(checkAgain, answer.check === 'failed');

  useEffect(() => {
    if (!serials.length || serials.length > LIMITS.metersPerRequest) return undefined;
    let isWanted = true;
    const note = (news) => isWanted && setAnswer((last) => ({ ...last, ...news, serials, round }));
    commands.checkSerials(serials).then(
      ({ registered }) => note({ check: 'done', registered: new Set(registered) }),
      () => note({ check: 'failed' }),
    );
    return () => {
      isWanted = false;
    };
  }, [commands, serials, round]);

  return {
    registered: answer.registered,
    check: answer.serials === serials && answer.round === round ? answer.check : 'pending',
    checkAgain,
  };
}

/** What the typed list holds, what the server says of it, and which duplicates the user has chosen to leave out. */
export function useSerialList(text) {
  const { commands } = useWorkspace();
  const settled = useSettled(text);
  const list = useMemo(() => review(settled), [settled]);
  const { registered, check, checkAgain } = useRegistered(list.serials);
  const [waived, setWaived] = useState(new Set());

  /** A repeated serial is kept once, and a registered one not at all. */
  function remainderOf(reviewed) {
    const lines = duplicateLines(reviewed, registered);
    const dropped = new Set([...registered].filter((serial) => waived.has(serial)));
    return {
      serials: withoutAny(dropped, reviewed.serials),
      problems: reviewed.problems,
      doubts: reviewed.doubts.filter(({ value }) => !dropped.has(value)),
      duplicates: lines.filter(({ value }) => !waived.has(value)),
      leftOut: lines.filter(({ value }) => waived.has(value)),
    };
  }

  // These two read the text as it is now, since the preview waits for a pause in the typing.
  function toRegister() {
    const { serials, problems, duplicates, leftOut } = remainderOf(review(text));
    // Duplicates that are still in the list go along, so that the server refuses it.
    return leftOut.length && !problems.length ? [...serials, ...duplicates.map(({ value }) => value)] : text;
  }

  /** Nobody is asked to confirm a list that is going to be refused. */
  async function doubtsToConfirm() {
    const { doubts, ...remainder } = remainderOf(review(text));
    if (!doubts.length || batchObjection({ ...remainder, duplicates: remainder.duplicates.map(({ value }) => value) }))
      return [];
    const answer = await commands.checkSerials(remainder.serials).catch(() => null);
    return answer?.registered.length ? [] : doubts;
  }

  const shown = remainderOf(list);
  return {
    ...shown,
    isTooLong: settled.length > LIMITS.pastedListLength,
    isTyping: settled !== text,
    check: settled === text ? check : 'pending',
    checkAgain,
    toRegister,
    doubtsToConfirm,
    leaveOutDuplicates: () => setWaived(new Set([...waived, ...shown.duplicates.map(({ value }) => value)])),
    reset: () => setWaived(new Set()),
  };
}
