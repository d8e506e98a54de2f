import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useClock } from '@/components/hooks/useClock';
import Flags from '@/components/meters/Flags';
import { AppText, Button, Card, LinkRow, Section } from '@/components/ui';

const AT_FIRST = 3;
const REVIEW_WORDS = { pending: 'awaiting review', verified: 'verified', rejected: 'rejected' };

export default function EvidenceFlags({ installer: { uid, flagged, flaggedTotal, days } }) {
  const navigation = useNavigation();
  const clock = useClock();
  const [expanded, setExpanded] = useState(false);
  const shown = expanded ? flagged : flagged.slice(0, AT_FIRST);
  return (
    <Section title="Evidence flags">
      <Card>
        {!flagged.length && <LinkRow icon="flag-outline" title={`No flags in the last ${days} days`} />}
        {shown.map(({ id, serial, flags, capturedAt, reviewStatus }) => (
          <LinkRow
            key={id}
            title={serial}
            text={`${clock.when(capturedAt)} · ${REVIEW_WORDS[reviewStatus]}`}
            onPress={() => navigation.push('Meter', { serial, reviewing: uid })}
          >
            <Flags flags={flags} />
          </LinkRow>
        ))}
        {shown.length < flagged.length && (
          <Button
            small
            harmless
            kind="quiet"
            label={`Show ${flagged.length - shown.length} more`}
            onPress={() => setExpanded(true)}
          />
        )}
        {expanded && flaggedTotal > flagged.length && (
          <AppText kind="small" tone="quiet">
            The export lists all {flaggedTotal}.
          </AppText>
        )}
      </Card>
    </Section>
  );
}
