import { inputs, parseInput, WEEKDAYS } from '@rules';
import { useForm } from '@/components/hooks/useForm';
import { useMe, useWorkspace } from '@/components/hooks/useWorkspace';
import { AppText, Column, FormSheet, Icon, Row, SelectField, Tappable } from '@/components/ui';
import styles from './styles';

const HALF_HOURS = Array.from(
  { length: 49 },
  (_, index) => `${String(Math.floor(index / 2)).padStart(2, '0')}:${index % 2 ? '30' : '00'}`,
);

function TimeField({ value, ...field }) {
  const times = [...new Set([...HALF_HOURS, value])].filter(Boolean).sort();
  const options = times.map((time) => ({ value: time, label: time }));
  return (
    <Column grow>
      <SelectField icon="time-outline" placeholder="Choose" options={options} value={value} {...field} />
    </Column>
  );
}

export default function HoursSheet({ orgId, hours, onClose }) {
  const { commands } = useWorkspace();
  const { timeZone } = useMe();
  const form = useForm(hours);
  const { days } = form.values;
  const toggle = (day) => form.set({ days: days.includes(day) ? days.filter((one) => one !== day) : [...days, day] });
  const save = () => commands.setWorkingHours(orgId, parseInput(inputs.workingHours, form.values));
  return (
    <FormSheet
      title="Working hours"
      subtitle={`For the whole company, in ${timeZone} time`}
      form={form}
      action="Save hours"
      onSubmit={save}
      onClose={onClose}
    >
      <Row wrap gap="xs" role="group" aria-label="Working days">
        {WEEKDAYS.map((name, index) => {
          const works = days.includes(index + 1);
          return (
            <Tappable
              key={name}
              role="checkbox"
              aria-label={name}
              aria-checked={works}
              onPress={() => toggle(index + 1)}
              style={[styles.day, works && styles.chosen]}
            >
              <AppText kind="tag" tone={works ? 'good' : 'quiet'}>
                {name.slice(0, 3)}
              </AppText>
              <Icon name={works ? 'checkmark' : 'remove'} tone={works ? 'good' : undefined} size={16} />
            </Tappable>
          );
        })}
      </Row>
      {!!form.errorOf('days') && (
        <AppText kind="small" tone="danger" role="alert">
          {form.errorOf('days')}
        </AppText>
      )}
      <Row top gap="ms">
        <TimeField label="Work starts" {...form.field('from')} />
        <TimeField label="Work ends" {...form.field('to')} />
      </Row>
      <AppText kind="small" tone="quiet">
        Silence, idleness and lateness count only within these hours.
      </AppText>
    </FormSheet>
  );
}
