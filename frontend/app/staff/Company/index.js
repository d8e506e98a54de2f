import { useState } from 'react';
import { useLive } from '@/components/hooks/useLive';
import { useWorkspace } from '@/components/hooks/useWorkspace';
import Roster from '@/components/installers/Roster';
import Screen from '@/components/live/Screen';
import CompanySheet from '@/components/people/CompanySheet';
import { Button, ConfirmSheet, Row } from '@/components/ui';
import { resources } from '@/stores/resources';

export default function Company({ navigation, route: { params } }) {
  const { commands } = useWorkspace();
  const company = useLive(resources.organisations).data?.items.find(({ id }) => id === params.id);
  const [confirming, setConfirming] = useState(null);
  const [renaming, setRenaming] = useState(false);
  const change = company?.active
    ? {
        action: 'Make inactive',
        kind: 'danger',
        message:
          'Its people are signed out and cannot sign in, and it gets no allocations. Its meters stay as they are.',
        active: false,
      }
    : { action: 'Make active', message: 'Its people can sign in again, and it can be allocated meters.', active: true };
  const header = company && (
    <Row wrap>
      <Button
        small
        grow
        harmless
        kind="plain"
        icon="speedometer-outline"
        label="Its meters"
        onPress={() => navigation.popTo('Tabs', { screen: 'Meters', params: { mapOrgId: company.id } })}
      />
      <Button small grow harmless kind="plain" icon="create-outline" label="Rename" onPress={() => setRenaming(true)} />
      <Button
        small
        grow
        harmless
        kind="plain"
        icon="power"
        label={change.action}
        onPress={() => setConfirming(change)}
      />
    </Row>
  );
  return (
    <Screen wide title={company?.name ?? 'Company'} subtitle={company?.active === false ? 'Inactive' : 'Installers'}>
      <Roster orgId={params.id} header={header} />
      {renaming && (
        <CompanySheet
          title="Rename company"
          action="Rename"
          name={company.name}
          save={(name) => commands.changeCompany(company.id, name)}
          onClose={() => setRenaming(false)}
        />
      )}
      {confirming && (
        <ConfirmSheet
          {...confirming}
          title={company.name}
          onConfirm={() => commands.changeCompany(company.id, { active: confirming.active })}
          onClose={() => setConfirming(null)}
        />
      )}
    </Screen>
  );
}
