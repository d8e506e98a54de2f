import { inputs, parseInput } from '@rules';
import { useForm } from '@/components/hooks/useForm';
import { useLive } from '@/components/hooks/useLive';
import { useMe, useWorkspace } from '@/components/hooks/useWorkspace';
import { FormSheet, Notice } from '@/components/ui';
import { resources } from '@/stores/resources';
import { announce } from '@/stores/toasts';
import { announceInvite } from '../inviteWords';
import { ContactFields, PostFields, postOf } from '../PersonFields';

/** Gives `save(change)`, which says so when the change sends an invite again. */
function useSave(user) {
  const { commands } = useWorkspace();
  return async (change) => {
    const saved = await commands.changeUser(user.uid, parseInput(inputs.userChange, change));
    if (saved.inviteExpiresAt !== user.inviteExpiresAt && saved.status === 'invited') announceInvite(saved);
    else announce(`${saved.displayName} is saved.`);
  };
}

function effectOfNewAddress(user, me) {
  if (user.status === 'invited') return 'The invite is sent again, to the new address.';
  return user.uid === me.uid
    ? 'You stay signed in only here. Sign in elsewhere with the new address before you leave, or a typo locks you out.'
    : 'They are signed out, and from now on sign in with the new address.';
}

export function DetailsSheet({ user, onClose }) {
  const me = useMe();
  const save = useSave(user);
  const form = useForm({ displayName: user.displayName, email: user.email, phone: user.phone ?? '' });
  return (
    <FormSheet title="Correct details" form={form} action="Save" onSubmit={() => save(form.changes)} onClose={onClose}>
      <ContactFields form={form} />
      {form.changes.email !== undefined && <Notice tone="warning" text={effectOfNewAddress(user, me)} />}
    </FormSheet>
  );
}

export function MoveSheet({ user, onClose }) {
  const save = useSave(user);
  const organisations = useLive(resources.organisations).data?.items ?? [];
  const form = useForm({ orgId: user.orgId, role: user.role });
  return (
    <FormSheet
      title={`Move ${user.displayName}`}
      subtitle="Their past work stays with the company it was done for."
      form={form}
      action="Move"
      disabled={form.values.orgId === user.orgId}
      onSubmit={() => save(postOf(form.values, organisations))}
      onClose={onClose}
    >
      <PostFields form={form} organisations={organisations} />
    </FormSheet>
  );
}
