import { useState } from 'react';
import { ROLE_LABELS, ROLES_BY_ORGANISATION_TYPE } from '@rules';
import { useTask } from '@/components/hooks/useTask';
import { useWorkspace } from '@/components/hooks/useWorkspace';
import ResendInvite from '@/components/people/ResendInvite';
import { Button, ConfirmSheet, Fact, Problem, Sheet } from '@/components/ui';

export default function UserSheet({ user, onClose }) {
  const { commands } = useWorkspace();
  const task = useTask();
  const [disabling, setDisabling] = useState(false);
  const change = (what) => task.run(() => commands.changeUser(user.uid, what));
  const otherRoles = Object.values(ROLES_BY_ORGANISATION_TYPE)
    .find((roles) => roles.includes(user.role))
    .filter((role) => role !== user.role);

  if (disabling) {
    return (
      <ConfirmSheet
        title={`Disable ${user.displayName}?`}
        message="They are signed out at once. Any meters they hold stay with them, flagged for reassignment."
        action="Disable"
        kind="danger"
        onConfirm={() => commands.changeUser(user.uid, { status: 'disabled' })}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={user.displayName} subtitle={user.email} onClose={onClose}>
      <Fact label="Role">{ROLE_LABELS[user.role]}</Fact>
      <Fact label="Organisation">{user.orgName}</Fact>
      <Problem error={task.error} />
      {user.status === 'invited' && <ResendInvite user={user} />}
      {otherRoles.map((role) => (
        <Button
          key={role}
          kind="plain"
          icon="key-outline"
          label={`Change role to ${ROLE_LABELS[role].toLowerCase()}`}
          disabled={task.busy}
          onPress={() => change({ role })}
        />
      ))}
      {user.status === 'disabled' ? (
        <Button label="Enable account" disabled={task.busy} onPress={() => change({ status: 'active' })} />
      ) : (
        <Button kind="danger" icon="ban-outline" label="Disable account" onPress={() => setDisabling(true)} />
      )}
    </Sheet>
  );
}
