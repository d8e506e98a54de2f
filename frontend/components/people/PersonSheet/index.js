import { useState } from 'react';
import { mayCorrect, ROLE_LABELS, ROLES_BY_ORGANISATION_TYPE } from '@rules';
import { useOnce } from '@/components/hooks/useOnce';
import { useMe, useWorkspace } from '@/components/hooks/useWorkspace';
import { Button, ConfirmSheet, Fact, Notice, Sheet } from '@/components/ui';
import { announce } from '@/stores/toasts';
import PhoneSheet from '../PhoneSheet';
import ResendInvite from '../ResendInvite';
import { DetailsSheet, MoveSheet } from './corrections';

/** The changes to an account that are asked about first. `label` opens the question, and `done` reports the outcome. */
function questionsAbout({ uid, displayName: name, role, status }, me, commands) {
  const isStaff = me.role === 'staff';
  const otherRoles = Object.values(ROLES_BY_ORGANISATION_TYPE)
    .find((roles) => roles.includes(role))
    .filter((other) => isStaff && other !== role);
  return [
    ...otherRoles.map((other) => ({
      label: `Change role to ${ROLE_LABELS[other].toLowerCase()}`,
      icon: 'key-outline',
      title: `Change the role of ${name}?`,
      message: `${ROLE_LABELS[role]} becomes ${ROLE_LABELS[other].toLowerCase()}. What they can see and do changes at once.`,
      action: 'Change role',
      run: () => commands.changeUser(uid, { role: other }),
      done: `The role of ${name} is changed.`,
    })),
    status === 'active' && {
      label: 'Sign out everywhere',
      icon: 'log-out-outline',
      title: `Sign ${name} out everywhere?`,
      message: 'Use this for a lost phone. They can sign in again, and unsent work stays on its phone until they do.',
      action: 'Sign out',
      run: () => commands.signOutEverywhere(uid),
      done: `${name} is signed out everywhere.`,
    },
    status === 'invited' && {
      label: 'Cancel invite',
      icon: 'trash-outline',
      kind: 'danger',
      title: `Cancel the invite of ${name}?`,
      message: 'They can no longer sign in, and the address can be invited again.',
      action: 'Remove invite',
      removes: true,
      run: () => commands.cancelInvite(uid),
      done: `The invite of ${name} is cancelled.`,
    },
    isStaff &&
      status === 'active' && {
        label: 'Disable account',
        icon: 'ban-outline',
        kind: 'danger',
        title: `Disable ${name}?`,
        message: 'They are signed out at once. Any meters they hold stay with them, flagged for reassignment.',
        action: 'Disable',
        run: () => commands.changeUser(uid, { status: 'disabled' }),
        done: `${name} is disabled.`,
      },
    isStaff &&
      status === 'disabled' && {
        label: 'Enable account',
        icon: 'checkmark-circle-outline',
        title: `Enable ${name}?`,
        message: 'They can sign in again. Their earlier sign-ins stay ended.',
        action: 'Enable',
        run: () => commands.changeUser(uid, { status: 'active' }),
        done: `${name} is enabled.`,
      },
  ].filter(Boolean);
}

/** All that the viewer may do to one person's account. */
export default function PersonSheet({ user, onClose: close, onRemoved }) {
  const onClose = useOnce(close);
  const { commands } = useWorkspace();
  const me = useMe();
  const [step, setStep] = useState(null);
  // A question is withdrawn when a colleague changes what it was asked about.
  const post = `${user.orgId} ${user.role} ${user.status}`;
  const [asked, setAsked] = useState({ post, busy: false });
  const overtaken = asked.post !== post && !asked.busy;
  const back = () => setStep(null);

  function ask(next) {
    setAsked({ post, busy: false });
    setStep(next);
  }

  async function answer() {
    setAsked({ post, busy: true });
    await step.run().catch((failure) => {
      setAsked({ post, busy: false });
      throw failure;
    });
    if (step.removes) onRemoved?.();
    announce(step.done);
    onClose();
  }

  if (step === 'move') return <MoveSheet user={user} onClose={onClose} />;
  if (step === 'details') return <DetailsSheet user={user} onClose={onClose} />;
  if (step === 'phone')
    return <PhoneSheet phone={user.phone} save={(change) => commands.changeUser(user.uid, change)} onClose={onClose} />;
  if (step && !overtaken) return <ConfirmSheet {...step} onConfirm={answer} onClose={back} />;

  const opener = (label, icon, next, kind = 'plain') => (
    <Button key={label} kind={kind} icon={icon} label={label} onPress={() => ask(next)} />
  );
  return (
    <Sheet title={user.displayName} subtitle={user.email} onClose={onClose}>
      {overtaken && <Notice tone="warning" text="A colleague has just changed this account." />}
      <Fact label="Role">{ROLE_LABELS[user.role]}</Fact>
      <Fact label="Organisation">{user.orgName}</Fact>
      <Fact label="Phone">{user.phone}</Fact>
      {user.status === 'invited' && <ResendInvite user={user} />}
      {mayCorrect(me, user)
        ? opener('Correct details', 'create-outline', 'details')
        : opener('Change phone number', 'call-outline', 'phone')}
      {me.role === 'staff' && opener('Move to another organisation', 'business-outline', 'move')}
      {questionsAbout(user, me, commands).map((question) =>
        opener(question.label, question.icon, question, question.kind),
      )}
    </Sheet>
  );
}
