import { useTask } from '@/components/hooks/useTask';
import { useWorkspace } from '@/components/hooks/useWorkspace';
import { Button, Problem } from '@/components/ui';
import { announce } from '@/stores/toasts';

export default function ResendInvite({ user: { displayName, email, phone, role, orgId } }) {
  const { commands } = useWorkspace();
  const task = useTask();
  const resend = async () =>
    (await task.run(() => commands.invite({ displayName, email, phone, role, orgId }))) &&
    announce(`Invite sent again to ${email}.`);
  return (
    <>
      <Button small kind="plain" icon="paper-plane-outline" label="Resend invite" busy={task.busy} onPress={resend} />
      <Problem error={task.error} />
    </>
  );
}
