import { useState } from 'react';
import { inputs, LIMITS, parseInput, plural } from '@rules';
import { useClock } from '@/components/hooks/useClock';
import { useForm } from '@/components/hooks/useForm';
import { useLeaveGuard } from '@/components/hooks/useLeaveGuard';
import { useLive } from '@/components/hooks/useLive';
import { useTask } from '@/components/hooks/useTask';
import { useWorkspace } from '@/components/hooks/useWorkspace';
import { Page } from '@/components/live/LivePage';
import Screen from '@/components/live/Screen';
import { AppText, Button, Card, ConfirmSheet, Field, FieldsLocked, LinkRow, Notice, Section } from '@/components/ui';
import { resources } from '@/stores/resources';
import { announce } from '@/stores/toasts';
import Preview, { linesInWords } from './Preview';
import { useSerialList } from './useSerialList';

const registeredInWords = ({ reference, meterCount }) =>
  `Batch ${reference} is registered with ${plural(meterCount, 'meter')}.`;

function RecentBatches() {
  const clock = useClock();
  const batches = useLive(resources.batches).data?.items;
  if (!batches?.length) return null;
  return (
    <Section title="Recent batches">
      <Card>
        {batches.map(({ id, reference, manufacturer, model, meterCount, createdAt }) => (
          <LinkRow
            key={id}
            icon="cube-outline"
            tone="stock"
            title={`${reference} · ${plural(meterCount, 'meter')}`}
            text={`${manufacturer} ${model} · ${clock.when(createdAt)}`}
          />
        ))}
      </Card>
    </Section>
  );
}

export default function RegisterBatch({ navigation }) {
  const { commands } = useWorkspace();
  const form = useForm({ manufacturer: '', reference: '', model: '', serials: '' });
  const [registered, setRegistered] = useState(null);
  const leaving = useLeaveGuard(form.isEdited, form.busy);
  const list = useSerialList(form.values.serials);
  const checking = useTask();
  const [doubts, setDoubts] = useState([]);
  const busy = form.busy || checking.busy;

  async function register() {
    const batch = parseInput(inputs.batch, { ...form.values, serials: list.toRegister() });
    const saved = await commands.registerBatch(batch).finally(list.checkAgain);
    if (!navigation.isFocused()) announce(registeredInWords(saved));
    setRegistered(saved);
    list.reset();
  }

  async function confirmOrRegister() {
    const unconfirmed = await list.doubtsToConfirm();
    if (unconfirmed.length) setDoubts(unconfirmed);
    else form.submit(register);
  }

  function leaveOutDuplicates() {
    list.leaveOutDuplicates();
    // This mends the field as an edit would, so its refusal goes.
    form.set({ serials: form.values.serials });
  }

  const done = registered && !form.isEdited && (
    <Notice tone="good" title={registeredInWords(registered)}>
      <Button
        small
        kind="plain"
        label="See the meters"
        onPress={() => navigation.popTo('Tabs', { screen: 'Meters', params: { status: 'registered' } })}
      />
    </Notice>
  );
  // On a small phone the field at fault may be out of sight.
  const refusal = form.problem?.message ?? Object.keys(form.values).map(form.errorOf).find(Boolean);
  const footer = (
    <>
      {!!refusal && (
        <AppText kind="small" tone="danger" role="alert">
          {refusal}
        </AppText>
      )}
      {list.duplicates.length > 0 && (
        <Button
          small
          kind="plain"
          label={`Leave out ${plural(list.duplicates.length, 'duplicate')}`}
          disabled={busy}
          onPress={leaveOutDuplicates}
        />
      )}
      <Button label="Register" busy={busy} onPress={() => checking.run(confirmOrRegister)} />
    </>
  );

  return (
    <Screen title="Register batch" subtitle={`Up to ${LIMITS.metersPerRequest} meters`} toolbar={done} footer={footer}>
      <Page>
        <FieldsLocked value={busy}>
          <Field label="Manufacturer" icon="business-outline" {...form.field('manufacturer')} />
          <Field
            label="Batch reference"
            icon="pricetag-outline"
            autoCapitalize="characters"
            {...form.field('reference')}
          />
          <Field label="Model" icon="hardware-chip-outline" {...form.field('model')} />
          <Field
            label="Serials"
            hint="One on each line, or paste them from a spreadsheet or an e-mail."
            multiline
            tall
            autoCapitalize="characters"
            {...form.field('serials')}
            error={form.values.serials ? undefined : form.errorOf('serials')}
          />
        </FieldsLocked>
        {!!form.values.serials.trim() && <Preview list={list} />}
        <RecentBatches />
      </Page>
      {doubts.length > 0 && (
        <ConfirmSheet
          title={`Check ${plural(doubts.length, 'line')}`}
          message={linesInWords(doubts)}
          action="Register anyway"
          onConfirm={() => void form.submit(register)}
          onClose={() => setDoubts([])}
        />
      )}
      {leaving && <ConfirmSheet {...leaving} />}
    </Screen>
  );
}
