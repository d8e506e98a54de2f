import { useState } from 'react';
import { DETAIL_PARTS } from '@rules';
import { useClock } from '@/components/hooks/useClock';
import { partInWords } from '@/components/meters/detailWords';
import { AppText, Button, Card, Section, Sheet } from '@/components/ui';

const editorInWords = (edit, clock) => (edit ? `${edit.byName}, ${clock.when(edit.at)}` : 'A colleague');

function Version({ whose, text, chosen, onChoose }) {
  return (
    <Card role="radio" aria-checked={chosen} selected={chosen} onPress={onChoose}>
      <AppText kind="smallStrong" tone={chosen ? 'good' : 'quiet'}>
        {whose}
      </AppText>
      <AppText>{text}</AppText>
    </Card>
  );
}

/** Shows both values of each part that two people changed, and saves the ones that the user picks. */
export default function ClashSheet({ details: { form, saved, clashes, save }, onClose }) {
  const clock = useClock();
  const [choices, setChoices] = useState({});

  function saveChosen() {
    for (const { part, stamp } of clashes.list) clashes[choices[stamp]](part);
    onClose();
    save();
  }

  const footer = (
    <Button label="Save my choice" disabled={!clashes.list.every(({ stamp }) => choices[stamp])} onPress={saveChosen} />
  );
  return (
    <Sheet title="Choose what to keep" subtitle="Your other changes are kept." footer={footer} onClose={onClose}>
      {clashes.list.map(({ part, stamp, edit }) => {
        const version = (choice, values) => ({
          text: partInWords(part, values, clock),
          chosen: choices[stamp] === choice,
          onChoose: () => setChoices({ ...choices, [stamp]: choice }),
        });
        return (
          <Section key={part} title={DETAIL_PARTS[part].label}>
            <Version whose={editorInWords(edit, clock)} {...version('takeTheirs', saved)} />
            <Version whose="Yours" {...version('keepMine', form.values)} />
          </Section>
        );
      })}
    </Sheet>
  );
}
