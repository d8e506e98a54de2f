import { useClock } from '@/components/hooks/useClock';
import { useTask } from '@/components/hooks/useTask';
import { AppText, Button, Problem, Row } from '@/components/ui';

/** Heads the list of one day's jobs, and selects them all in a tap. */
export default function SelectDay({ day, selection, loadAll }) {
  const clock = useClock();
  const task = useTask();
  const selectAll = () => task.run(async () => selection.add(await loadAll()));
  return (
    <>
      <Row spread wrap>
        <AppText kind="label">{clock.dayName(day)}</AppText>
        <Button small harmless kind="quiet" label="Select the day’s jobs" busy={task.busy} onPress={selectAll} />
      </Row>
      <Problem error={task.error} />
    </>
  );
}
