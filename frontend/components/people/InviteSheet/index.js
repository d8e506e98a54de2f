import { inputs, parseInput } from '@rules';
import { useForm } from '@/components/hooks/useForm';
import { useWorkspace } from '@/components/hooks/useWorkspace';
import { FormSheet } from '@/components/ui';
import { announceInvite } from '../inviteWords';
import { ContactFields, PostFields, postOf } from '../PersonFields';

/** With `organisations`, staff choose the organisation and the role. Otherwise it invites an installer to `orgId`. */
export default function InviteSheet({ orgId, organisations, onClose }) {
  const { commands } = useWorkspace();
  const form = useForm({ displayName: '', email: '', phone: '', ...(organisations && { orgId: null, role: null }) });

  async function invite() {
    const post = organisations ? postOf(form.values, organisations) : { orgId };
    announceInvite(await commands.invite(parseInput(inputs.invite, { ...form.values, ...post })));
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
      <ContactFields form={form} />
      {organisations && <PostFields form={form} organisations={organisations} />}
    </FormSheet>
  );
}
