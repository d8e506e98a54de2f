import { useTask } from '@/components/hooks/useTask';
import { useWorkspace } from '@/components/hooks/useWorkspace';
import { Button, Problem } from '@/components/ui';
import { announceInvite } from '../inviteWords';

export default function ResendInvite({ user: { displayName, email, role, orgId } }) {
  const { commands } = useWorkspace();
  const task = useTask();
  const resend = () => task.run(async () => announceInvite(await commands.invite({ displayName, email, role, orgId })));
  return (
    <>
      <Button small kind="plain" icon="paper-plane-outline" label="Resend invite" busy={task.busy} onPress={resend} />
      <Problem error={task.error} />
    </>
  );
}
