import { Refusal, ROLE_LABELS, ROLES_BY_ORGANISATION_TYPE } from '@rules';
import { Field, Notice, SelectField } from '@/components/ui';

const rolesIn = (organisations, orgId) =>
  ROLES_BY_ORGANISATION_TYPE[organisations.find(({ id }) => id === orgId)?.type] ?? [];

export function ContactFields({ form }) {
  return (
    <>
      <Field label="Name" icon="person-outline" autoCapitalize="words" {...form.field('displayName')} />
      <Field label="E-mail" icon="mail-outline" inputMode="email" autoCapitalize="none" {...form.field('email')} />
      <Field label="Phone (optional)" icon="call-outline" inputMode="tel" {...form.field('phone')} />
    </>
  );
}

/** The `{ orgId, role }` chosen in `PostFields`. An organisation with one role needs no choice. */
export function postOf({ orgId, role }, organisations) {
  if (!orgId) throw Refusal.ofField('orgId', 'Choose an organisation.');
  const roles = rolesIn(organisations, orgId);
  if (roles.length > 1 && !roles.includes(role)) throw Refusal.ofField('role', 'Choose a role.');
  return { orgId, role: roles.length > 1 ? role : roles[0] };
}

export function PostFields({ form, organisations }) {
  const { orgId } = form.values;
  const roles = rolesIn(organisations, orgId);
  const options = organisations
    .filter(({ id, active }) => active || id === orgId)
    .map(({ id, name }) => ({ value: id, label: name }));
  return (
    <>
      <SelectField
        label="Organisation"
        icon="business-outline"
        placeholder="Choose an organisation"
        options={options}
        {...form.field('orgId')}
        error={form.errorOf('orgId') ?? (roles.length === 1 ? form.errorOf('role') : undefined)}
      />
      {roles.includes('staff') && (
        <Notice tone="warning" text="They will be utility staff, who see every company and manage every account." />
      )}
      {roles.length > 1 && (
        <SelectField
          label="Role"
          icon="key-outline"
          placeholder="Choose a role"
          options={roles.map((value) => ({ value, label: ROLE_LABELS[value] }))}
          {...form.field('role')}
        />
      )}
    </>
  );
}
