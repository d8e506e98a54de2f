import { useState } from 'react';
import { fields } from '@rules';
import { useClock } from '@/components/hooks/useClock';
import { Button, DateField, Sheet } from '@/components/ui';

export default function DayPicker({ date, choose, onClose }) {
  const { today } = useClock();
  const [typed, setTyped] = useState(date);
  const isUsable = fields.day.safeParse(typed).success && typed <= today;
  function show() {
    choose(typed);
    onClose();
  }
  return (
    <Sheet
      title="Choose a day"
      onClose={onClose}
      footer={<Button harmless label="Show this day" disabled={!isUsable} onPress={show} />}
    >
      <DateField label="Day" value={typed} onChange={setTyped} error={!isUsable && 'Choose today or an earlier day.'} />
    </Sheet>
  );
}
