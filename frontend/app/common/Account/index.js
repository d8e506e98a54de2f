import { useState } from 'react';
import { Switch } from 'react-native';
import { useStore } from 'zustand';
import { plural, ROLE_LABELS } from '@rules';
import { useTask } from '@/components/hooks/useTask';
import { useMe, useWorkspace } from '@/components/hooks/useWorkspace';
import { Page } from '@/components/live/LivePage';
import Screen from '@/components/live/Screen';
import Avatar from '@/components/people/Avatar';
import PhoneSheet from '@/components/people/PhoneSheet';
import OwnRecord from '@/components/profile/OwnRecord';
import { AppText, Button, Card, Column, ConfirmSheet, Fact, LinkRow, Problem, Row } from '@/components/ui';
import { session } from '@/stores';
import { countUnsent } from '@/stores/queue/ledger';
import { gaps, palette } from '@/styles/tokens';

export default function Account({ navigation }) {
  const { commands, queue } = useWorkspace();
  const me = useMe();
  const unsent = useStore(queue.store, countUnsent);
  const task = useTask();
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);
  return (
    <Screen title="Profile" subtitle={me.orgName}>
      <Page>
        <Card>
          <Row gap="ms">
            <Avatar large name={me.displayName} />
            <Column gap="xs" grow>
              <AppText kind="heading">{me.displayName}</AppText>
              <AppText kind="small" tone="quiet">
                {me.email}
              </AppText>
            </Column>
          </Row>
          <Fact label="Role">{ROLE_LABELS[me.role]}</Fact>
          <Fact label="Company">{me.orgName}</Fact>
          <Fact label="Times are in">{me.timeZone}</Fact>
        </Card>
        <Card>
          <Row>
            <Column grow>
              <LinkRow icon="notifications-outline" title="Notifications" text="The list keeps them either way." />
            </Column>
            <Switch
              aria-label="Notifications"
              value={me.notifyEnabled}
              disabled={task.busy}
              hitSlop={gaps.md}
              trackColor={{ true: palette.deepEmerald, false: palette.outline }}
              thumbColor={palette.ink}
              activeThumbColor={palette.ink}
              onValueChange={(notifyEnabled) => task.run(() => commands.changeOwnSettings({ notifyEnabled }))}
            />
          </Row>
          <Problem error={task.error} />
          <LinkRow
            icon="call-outline"
            title="Phone number"
            text={me.phone ?? 'Not given'}
            onPress={() => setSheet('phone')}
          />
          {me.role === 'installer' && (
            <LinkRow
              icon="cloud-upload-outline"
              title="Outbox"
              text="Unsent work and kept records"
              onPress={() => navigation.navigate('Outbox')}
            />
          )}
        </Card>
        <Button
          kind="danger"
          icon="log-out-outline"
          label="Sign out"
          onPress={() => (unsent ? setSheet('sign-out') : session.signOut())}
        />
        {me.role === 'installer' && <OwnRecord />}
      </Page>
      {sheet === 'phone' && <PhoneSheet phone={me.phone} save={commands.changeOwnSettings} onClose={close} />}
      {sheet === 'sign-out' && (
        <ConfirmSheet
          title="You have unsent work"
          message={`${plural(unsent, 'item')} on this phone ${unsent === 1 ? 'has' : 'have'} not been sent. It is kept for you alone, and is sent only after you sign in here again.`}
          action="Sign out anyway"
          kind="danger"
          onConfirm={() => session.signOut()}
          onClose={close}
        />
      )}
    </Screen>
  );
}
