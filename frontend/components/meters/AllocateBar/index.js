import { useState } from 'react';
import { plural, Refusal } from '@rules';
import { useForm } from '@/components/hooks/useForm';
import { useLive } from '@/components/hooks/useLive';
import { useWorkspace } from '@/components/hooks/useWorkspace';
import { FormSheet, Notice, SelectField } from '@/components/ui';
import { resources } from '@/stores/resources';
import { announce } from '@/stores/toasts';
import { companyOptions } from '../options';
import SelectionBar from '../SelectionBar';
import { useActedOn } from '../useActedOn';

function AllocateSheet({ meters: liveMeters, onAllocated, onClose }) {
  const { commands } = useWorkspace();
  const organisations = useLive(resources.organisations);
  const form = useForm({ mapOrgId: null });
  const { meters, meaning, leftOut } = useActedOn(liveMeters, form.busy);
  const options = companyOptions(organisations.data?.items.filter(({ active }) => active));
  const company = options.find(({ value }) => value === form.values.mapOrgId);
  const count = plural(meters.length, 'meter');

  async function allocate() {
    if (!company) throw Refusal.ofField('mapOrgId', 'Choose a company.');
    await commands.allocate(
      meters.map(({ serial }) => serial),
      company.value,
    );
    announce(`${count} allocated to ${company.label}.`);
    onAllocated();
  }

  return (
    <FormSheet
      title={`Allocate ${count}`}
      form={form}
      action="Confirm allocation"
      meaning={meaning}
      disabled={!meters.length}
      onSubmit={allocate}
      onClose={onClose}
    >
      <SelectField
        label="Company"
        icon="business-outline"
        placeholder="Choose a company"
        options={options}
        {...form.field('mapOrgId')}
      />
      {organisations.data && !options.length && (
        <Notice text="There is no active company yet. Add one under Companies." />
      )}
      {!!leftOut && <Notice tone="warning" text={leftOut} />}
      {company && meters.length > 0 && (
        <Notice text={`${count} will go to ${company.label}. A meter can be recalled until it is assigned.`} />
      )}
    </FormSheet>
  );
}

export default function AllocateBar({ selection, loadAll }) {
  const [open, setOpen] = useState(false);
  return (
    <SelectionBar
      selection={selection}
      loadAll={loadAll}
      verb="allocated"
      action={{ label: 'Allocate', onPress: () => setOpen(true) }}
    >
      {open && <AllocateSheet meters={selection.ready} onAllocated={selection.clear} onClose={() => setOpen(false)} />}
    </SelectionBar>
  );
}
