import { useState } from 'react';
import { DETAIL_PARTS } from '@rules';
import { AppText, Button, Notice, Problem } from '@/components/ui';
import ClashSheet from '../ClashSheet';

function Clashes({ details }) {
  const [choosing, setChoosing] = useState(false);
  const { list } = details.clashes;
  const parts = list.map(({ part }) => DETAIL_PARTS[part].label.toLowerCase()).join(', ');
  return (
    <>
      <Notice
        tone="warning"
        title={`${list[0].edit?.byName ?? 'A colleague'} has also changed the ${parts}`}
        text="Your changes are not saved yet."
      />
      <Button harmless label="Choose what to keep" onPress={() => setChoosing(true)} />
      {choosing && <ClashSheet details={details} onClose={() => setChoosing(false)} />}
    </>
  );
}

/** The footer of a form from `useDetails`. `hint` shows while there is no error. */
export default function SaveDetails({ details, hint }) {
  const { form, clashes, accountQuestioned, save } = details;
  if (clashes.list.length && !form.busy) return <Clashes details={details} />;
  return (
    <>
      <Problem error={form.error} />
      {!!hint && !form.error && (
        <AppText kind="small" tone="warning">
          {hint}
        </AppText>
      )}
      <Button label={accountQuestioned ? 'Save anyway' : 'Save details'} busy={form.busy} onPress={save} />
    </>
  );
}
