import { useState } from 'react';
import { ROLE_LABELS } from '@rules';
import { useClock } from '@/components/hooks/useClock';
import { useLive } from '@/components/hooks/useLive';
import { byName, matchesSearch } from '@/components/installers/rosterOrder';
import LiveList from '@/components/live/LiveList';
import Screen from '@/components/live/Screen';
import Avatar from '@/components/people/Avatar';
import InviteSheet from '@/components/people/InviteSheet';
import { inviteInWords } from '@/components/people/inviteWords';
import PersonSheet from '@/components/people/PersonSheet';
import { AppText, Blank, Button, Card, Column, Icon, Pill, Row, SearchField } from '@/components/ui';
import { resources } from '@/stores/resources';

function UserRow({ user, onPress }) {
  const clock = useClock();
  return (
    <Card testID={`user-${user.email}`} onPress={onPress}>
      <Row gap="ms">
        <Avatar name={user.displayName} />
        <Column gap="xs" grow>
          <AppText kind="strong">{user.displayName}</AppText>
          <AppText kind="small" tone="quiet">
            {user.email}
          </AppText>
          <AppText kind="small" tone="quiet">
            {ROLE_LABELS[user.role]} · {user.orgName}
          </AppText>
          {user.status === 'invited' && (
            <Row>
              <Pill tone="warning" label={inviteInWords(user, clock)} />
            </Row>
          )}
          {user.status === 'disabled' && (
            <Row>
              <Pill tone="danger" label="Disabled" />
            </Row>
          )}
        </Column>
        <Icon name="chevron-forward" />
      </Row>
    </Card>
  );
}

export default function Users() {
  const users = useLive(resources.users);
  const organisations = useLive(resources.organisations).data?.items;
  const [search, setSearch] = useState('');
  const [inviting, setInviting] = useState(false);
  const [openUid, setOpenUid] = useState(null);
  const open = users.data?.items.find(({ uid }) => uid === openUid);
  const toolbar = (
    <Row>
      <Column grow>
        <SearchField label="Search users" value={search} onChange={setSearch} />
      </Column>
      <Button
        small
        harmless
        icon="person-add-outline"
        label="Invite"
        aria-label="Invite user"
        disabled={!organisations}
        onPress={() => setInviting(true)}
      />
    </Row>
  );
  return (
    <Screen title="Users" subtitle="Accounts" toolbar={toolbar}>
      <LiveList
        live={users}
        rows={users.data?.items.filter((user) => matchesSearch(user, search)).sort(byName)}
        view={search}
        keyOf={({ uid }) => uid}
        stampOf={(user) => JSON.stringify({ ...user, lastLocation: null })}
        empty={<Blank icon="search" title="Nobody matches" text="Try another name or e-mail address." />}
        renderRow={(user) => <UserRow user={user} onPress={() => setOpenUid(user.uid)} />}
      />
      {inviting && <InviteSheet organisations={organisations} onClose={() => setInviting(false)} />}
      {open && <PersonSheet user={open} onClose={() => setOpenUid(null)} />}
    </Screen>
  );
}
