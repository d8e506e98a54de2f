import { useState } from 'react';
import { attentionFor } from '@rules';
import { useClock } from '@/components/hooks/useClock';
import { useWorkspace } from '@/components/hooks/useWorkspace';
import AttentionPills from '@/components/installers/AttentionPills';
import { presenceInWords } from '@/components/installers/presence';
import Avatar from '@/components/people/Avatar';
import { callPerson, mailPerson } from '@/components/people/contact';
import PhoneSheet from '@/components/people/PhoneSheet';
import ResendInvite from '@/components/people/ResendInvite';
import { AppText, Button, Card, Column, IconButton, Row } from '@/components/ui';

export default function Who({ installer }) {
  const { commands } = useWorkspace();
  const clock = useClock();
  const [editing, setEditing] = useState(false);
  const { uid, displayName, orgName, phone, presence, status } = installer;
  return (
    <Card role="region" aria-label="Who">
      <Row gap="ms">
        <Avatar large name={displayName} online={presence.online} />
        <Column gap="xs" grow>
          <AppText kind="heading" role="heading" aria-level={2}>
            {displayName}
          </AppText>
          <AppText kind="small" tone="quiet">
            {orgName}
          </AppText>
          <AppText kind="smallStrong" tone={presence.online ? 'good' : 'neutral'}>
            {presenceInWords(installer, clock)}
          </AppText>
        </Column>
        {!!phone && (
          <IconButton
            label="Change phone number"
            icon="create-outline"
            tone="neutral"
            onPress={() => setEditing(true)}
          />
        )}
      </Row>
      <AttentionPills reasons={attentionFor(installer, clock.now, clock.timeZone)} />
      <Row wrap>
        {phone ? (
          <Button
            small
            grow
            icon="call"
            label="Call"
            aria-label={`Call ${phone}`}
            onPress={() => callPerson(installer)}
          />
        ) : (
          <Button small grow kind="plain" icon="call-outline" label="Add phone" onPress={() => setEditing(true)} />
        )}
        <Button small grow kind="plain" icon="mail-outline" label="E-mail" onPress={() => mailPerson(installer)} />
      </Row>
      {status === 'invited' && <ResendInvite user={installer} />}
      {editing && (
        <PhoneSheet
          phone={phone}
          save={(change) => commands.changeUser(uid, change)}
          onClose={() => setEditing(false)}
        />
      )}
    </Card>
  );
}
