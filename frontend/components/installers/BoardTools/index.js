import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { countOf, hoursInWords, REWORK_STATUSES, USUAL_HOURS } from '@rules';
import { useMe } from '@/components/hooks/useWorkspace';
import InviteSheet from '@/components/people/InviteSheet';
import { Button, Chips, Sheet } from '@/components/ui';
import HoursSheet from '../HoursSheet';

const ORDER_OPTIONS = [
  { value: 'attention', label: 'Attention first' },
  { value: 'name', label: 'Name' },
  { value: 'load', label: 'Load' },
];

/** A phone has no room for the choices, and keeps them in a sheet. */
export function Order({ value, onChange, brief }) {
  const [choosing, setChoosing] = useState(false);
  function choose(order) {
    setChoosing(false);
    onChange(order);
  }
  const choices = <Chips label="Order" options={ORDER_OPTIONS} value={value} onChange={choose} />;
  if (!brief) return choices;
  return (
    <>
      <Button small grow harmless kind="plain" icon="swap-vertical" label="Order" onPress={() => setChoosing(true)} />
      {choosing && (
        <Sheet title="Order" onClose={() => setChoosing(false)}>
          {choices}
        </Sheet>
      )}
    </>
  );
}

export function useOpenRework(orgId, installerId) {
  const navigation = useNavigation();
  const isStaff = useMe().role === 'staff';
  return () => navigation.navigate('Rework', { ...(isStaff && { orgId }), ...(installerId && { installerId }) });
}

export function ReworkLink({ orgId, installers, brief }) {
  const open = useOpenRework(orgId);
  const count = installers.reduce((sum, { counts }) => sum + countOf(counts, REWORK_STATUSES), 0);
  return (
    <Button
      small
      harmless
      kind="plain"
      icon={brief ? undefined : 'repeat'}
      grow={brief}
      label={`Rework (${count.toLocaleString('en')})`}
      onPress={open}
    />
  );
}

export function WorkingHours({ orgId, hours = USUAL_HOURS, brief }) {
  const [editing, setEditing] = useState(false);
  return (
    <>
      <Button
        small
        harmless
        kind="plain"
        grow={brief}
        icon="time-outline"
        label={brief ? 'Hours' : hoursInWords(hours)}
        aria-label={`Working hours: ${hoursInWords(hours)}`}
        onPress={() => setEditing(true)}
      />
      {editing && <HoursSheet orgId={orgId} hours={hours} onClose={() => setEditing(false)} />}
    </>
  );
}

export function Invite({ orgId }) {
  const [inviting, setInviting] = useState(false);
  return (
    <>
      <Button
        small
        harmless
        icon="person-add-outline"
        label="Invite"
        aria-label="Invite installer"
        onPress={() => setInviting(true)}
      />
      {inviting && <InviteSheet orgId={orgId} onClose={() => setInviting(false)} />}
    </>
  );
}
