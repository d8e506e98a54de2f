import { useMemo, useState } from 'react';
import { batchObjection, inputs, LIMITS, parseInput, plural, problemInWords, readSerialList } from '@rules';
import { useClock } from '@/components/hooks/useClock';
import { useForm } from '@/components/hooks/useForm';
import { useLeaveGuard } from '@/components/hooks/useLeaveGuard';
import { useLive } from '@/components/hooks/useLive';
import { useSettled } from '@/components/hooks/useSettled';
import { useWorkspace } from '@/components/hooks/useWorkspace';
import { Page } from '@/components/live/LivePage';
import Screen from '@/components/live/Screen';
import { Button, Card, ConfirmSheet, Field, LinkRow, Notice, Problem, Section } from '@/components/ui';
import { resources } from '@/stores/resources';

const PROBLEMS_SHOWN = 5;

function Preview({ list }) {
  const { serials, problems } = list;
  if (problems.length) {
    return (
      <Notice
        tone="danger"
        title={`${plural(problems.length, 'line')} cannot be read`}
        text={problems.slice(0, PROBLEMS_SHOWN).map(problemInWords).join('\n')}
      />
    );
  }
  const objection = batchObjection(list);
  return objection ? (
    <Problem error={objection} />
  ) : (
    <Notice tone="good" title={`${plural(serials.length, 'serial')} will be registered`} text={serials.join(', ')} />
  );
}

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
  const leaving = useLeaveGuard(form.isEdited);
  const pasted = useSettled(form.values.serials);
  const list = useMemo(
    () => pasted.trim() && pasted.length <= LIMITS.pastedListLength && readSerialList(pasted),
    [pasted],
  );

  async function register() {
    setRegistered(await commands.registerBatch(parseInput(inputs.batch, form.values)));
  }

  const done = registered && !form.isEdited && (
    <Notice
      tone="good"
      title={`Batch ${registered.reference} is registered with ${plural(registered.meterCount, 'meter')}.`}
    >
      <Button
        small
        kind="plain"
        label="See the meters"
        onPress={() => navigation.popTo('Tabs', { screen: 'Meters', params: { status: 'registered' } })}
      />
    </Notice>
  );
  const footer = (
    <>
      <Problem error={form.problem} />
      <Button label="Register" busy={form.busy} onPress={() => form.submit(register)} />
    </>
  );

  return (
    <Screen title="Register batch" subtitle={`Up to ${LIMITS.metersPerRequest} meters`} toolbar={done} footer={footer}>
      <Page>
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
        />
        {!!list && !!form.values.serials && !form.errorOf('serials') && <Preview list={list} />}
        <RecentBatches />
      </Page>
      {leaving && <ConfirmSheet {...leaving} />}
    </Screen>
  );
}
