import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { attentionFor } from '@rules';
import { useClock } from '@/components/hooks/useClock';
import { useWorkspace } from '@/components/hooks/useWorkspace';
import AttentionPills from '@/components/installers/AttentionPills';
import { presenceInWords } from '@/components/installers/presence';
import Avatar from '@/components/people/Avatar';
import { callPerson, mailPerson } from '@/components/people/contact';
import PersonSheet from '@/components/people/PersonSheet';
import PhoneSheet from '@/components/people/PhoneSheet';
import ResendInvite from '@/components/people/ResendInvite';
import { AppText, Button, Card, Column, IconButton, Row } from '@/components/ui';

export default function Who({ installer }) {
  const { commands } = useWorkspace();
  const clock = useClock();
  const [editing, setEditing] = useState(null);
  const { uid, displayName, orgName, email, phone, presence, status, former } = installer;
  const navigation = useNavigation();
  const besideRoster = useRoute().name !== 'Installer';
  const leaveProfile = () => (besideRoster ? navigation.setParams({ installer: undefined }) : navigation.goBack());
  return (
    <Card role="region" aria-label="Who">
      <Row gap="ms">
        <Avatar large name={displayName} online={presence.online} />
        <Column gap="xs" grow>
          <AppText kind="heading" role="heading" aria-level={2}>
            {displayName}
          </AppText>
          <AppText kind="small" tone="quiet">
            {orgName} · {email}
          </AppText>
          <AppText kind="smallStrong" tone={presence.online ? 'good' : 'neutral'}>
            {presenceInWords(installer, clock)}
          </AppText>
        </Column>
        {!former && (
          <IconButton
            label="Manage account"
            icon="ellipsis-vertical"
            tone="neutral"
            onPress={() => setEditing('account')}
          />
        )}
      </Row>
      <AttentionPills reasons={attentionFor(installer, clock.now, clock.timeZone)} />
      <Row wrap>
        {phone ? (
          <Button
            small
            grow
            harmless
            icon="call"
            label="Call"
            aria-label={`Call ${phone}`}
            onPress={() => callPerson(installer)}
          />
        ) : (
          !former && (
            <Button
              small
              grow
              harmless
              kind="plain"
              icon="call-outline"
              label="Add phone"
              onPress={() => setEditing('phone')}
            />
          )
        )}
        <Button
          small
          grow
          harmless
          kind="plain"
          icon="mail-outline"
          label="E-mail"
          onPress={() => mailPerson(installer)}
        />
      </Row>
      {status === 'invited' && <ResendInvite user={installer} />}
      {editing === 'account' && (
        <PersonSheet user={installer} onRemoved={leaveProfile} onClose={() => setEditing(null)} />
      )}
      {editing === 'phone' && (
        <PhoneSheet
          phone={phone}
          save={(change) => commands.changeUser(uid, change)}
          onClose={() => setEditing(null)}
        />
      )}
    </Card>
  );
}
