import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { photosOnPhoneInWords, plural, stateOf } from '@rules';
import { useClock, useDataClock } from '@/components/hooks/useClock';
import { useWorkspace } from '@/components/hooks/useWorkspace';
import OffSheet from '@/components/installers/OffSheet';
import { openJobsOf, presenceInWords } from '@/components/installers/presence';
import Avatar from '@/components/people/Avatar';
import { callPerson, mailPerson } from '@/components/people/contact';
import PersonSheet from '@/components/people/PersonSheet';
import PhoneSheet from '@/components/people/PhoneSheet';
import ResendInvite from '@/components/people/ResendInvite';
import { AppText, Button, Card, Column, IconButton, Pill, Row } from '@/components/ui';
import styles from './styles';

const Action = (props) => <Button small grow harmless kind="plain" {...props} />;

/** What has not reached the server, and so is missing from the day. With nothing, it says nothing. */
function OnThePhone({ installer: { presence, photosOnPhone } }) {
  const clock = useClock();
  const { unsent, unsentReportedAt, online } = presence;
  const held = [
    unsent > 0 && `${plural(unsent, 'unsent action')}${online ? '' : `, as of ${clock.ago(unsentReportedAt)}`}`,
    photosOnPhone > 0 && photosOnPhoneInWords(photosOnPhone),
  ].filter(Boolean);
  if (!held.length) return null;
  return (
    <Row wrap gap="xs">
      {held.map((label) => (
        <Pill key={label} tone="warning" icon="cloud-upload-outline" label={label} />
      ))}
    </Row>
  );
}

/** `handOver` is missing for staff, who do not plan a company's work. */
export default function Who({ installer, handOver }) {
  const { commands } = useWorkspace();
  const clock = useClock();
  const { now, timeZone } = useDataClock();
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);
  const { uid, displayName, email, phone, presence, status, former } = installer;
  const navigation = useNavigation();
  const besideRoster = useRoute().name !== 'Installer';
  const leaveProfile = () => (besideRoster ? navigation.setParams({ installer: undefined }) : navigation.goBack());
  const isActive = status === 'active' && !former;
  const mayHandOver = Boolean(handOver) && openJobsOf(installer) > 0;
  return (
    <Card role="region" aria-label="Who">
      <Row gap="ms">
        <Avatar name={displayName} online={presence.online} />
        <Column gap="xs" grow>
          <AppText kind="heading" role="heading" aria-level={2}>
            {displayName}
          </AppText>
          {isActive && <AppText kind="smallStrong">{stateOf(installer, now, timeZone).text}</AppText>}
        </Column>
        <Row style={styles.tools}>
          <IconButton label="E-mail" icon="mail-outline" tone="neutral" onPress={() => mailPerson(installer)} />
          {!former && (
            <IconButton
              label="Manage account"
              icon="ellipsis-vertical"
              tone="neutral"
              onPress={() => setSheet('account')}
            />
          )}
        </Row>
      </Row>
      <AppText kind="small" tone="quiet">
        <AppText kind="smallStrong" tone={presence.online ? 'good' : 'neutral'}>
          {presenceInWords(installer, clock)}
        </AppText>
        {` · ${email}`}
      </AppText>
      <OnThePhone installer={installer} />
      <Row wrap>
        {phone ? (
          <Action
            kind="main"
            icon="call"
            label="Call"
            aria-label={`Call ${phone}`}
            onPress={() => callPerson(installer)}
          />
        ) : (
          !former && <Action label="Add phone" onPress={() => setSheet('phone')} />
        )}
        {handOver && isActive && <Action label="Off until…" onPress={() => setSheet('off')} />}
        {mayHandOver && <Action label="Hand over" onPress={() => handOver()} />}
      </Row>
      {status === 'invited' && <ResendInvite user={installer} />}
      {sheet === 'account' && <PersonSheet user={installer} onRemoved={leaveProfile} onClose={close} />}
      {sheet === 'phone' && (
        <PhoneSheet phone={phone} save={(change) => commands.changeUser(uid, change)} onClose={close} />
      )}
      {sheet === 'off' && (
        <OffSheet installer={installer} onClose={close} onSaved={(offUntil) => offUntil && mayHandOver && handOver()} />
      )}
    </Card>
  );
}
