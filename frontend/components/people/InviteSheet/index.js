import { inputs, parseInput, Refusal, ROLE_LABELS, ROLES_BY_ORGANISATION_TYPE } from '@rules';
import { useForm } from '@/components/hooks/useForm';
import { useWorkspace } from '@/components/hooks/useWorkspace';
import { Field, FormSheet, SelectField } from '@/components/ui';
import { announce } from '@/stores/toasts';

/** With `organisations`, staff choose the organisation and the role. Otherwise it invites an installer to `orgId`. */
export default function InviteSheet({ orgId, organisations, onClose }) {
  const { commands } = useWorkspace();
  const form = useForm({ displayName: '', email: '', phone: '', ...(organisations && { orgId: null, role: null }) });
  const roles = ROLES_BY_ORGANISATION_TYPE[organisations?.find(({ id }) => id === form.values.orgId)?.type] ?? [];
  const role = roles.length === 1 ? roles[0] : roles.find((one) => one === form.values.role);

  async function invite() {
    if (organisations && !form.values.orgId) throw Refusal.ofField('orgId', 'Choose an organisation.');
    const place = organisations ? { role: role ?? null } : { orgId };
    const { email } = await commands.invite(parseInput(inputs.invite, { ...form.values, ...place }));
    announce(`Invite sent to ${email}.`);
  }

  return (
    <FormSheet
      title={organisations ? 'Invite user' : 'Invite installer'}
      subtitle="They have 7 days to sign in."
      form={form}
      action="Send invite"
      onSubmit={invite}
      onClose={onClose}
    >
      <Field label="Name" icon="person-outline" autoCapitalize="words" {...form.field('displayName')} />
      <Field label="E-mail" icon="mail-outline" inputMode="email" autoCapitalize="none" {...form.field('email')} />
      <Field label="Phone (optional)" icon="call-outline" inputMode="tel" {...form.field('phone')} />
      {organisations && (
        <SelectField
          label="Organisation"
          icon="business-outline"
          placeholder="Choose an organisation"
          options={organisations.filter(({ active }) => active).map(({ id, name }) => ({ value: id, label: name }))}
          {...form.field('orgId')}
        />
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
    </FormSheet>
  );
}
