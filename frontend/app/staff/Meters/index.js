import { useIsDesk } from '@/components/hooks/useIsDesk';
import { useLive } from '@/components/hooks/useLive';
import { useMe } from '@/components/hooks/useWorkspace';
import MeterBrowser from '@/components/meters/MeterBrowser';
import { companyOptions, STATUSES_IN_ORDER, WITHDRAWN_VIEW } from '@/components/meters/options';
import { Button, Column, SelectField } from '@/components/ui';
import { resources } from '@/stores/resources';

export default function Meters({ navigation, route: { params } }) {
  const me = useMe();
  const isDesk = useIsDesk();
  const companies = companyOptions(useLive(resources.organisations).data?.items);
  const mapOrgId = params?.mapOrgId;
  const byCompany = (companies.length > 1 || Boolean(mapOrgId)) && (
    <SelectField
      name="Company filter"
      icon="business-outline"
      placeholder="All companies"
      options={companies}
      value={mapOrgId}
      onChange={(id) => navigation.setParams({ mapOrgId: id ?? undefined })}
    />
  );
  const tools = (
    <>
      {isDesk && byCompany && <Column grow>{byCompany}</Column>}
      <Button
        small
        harmless
        icon="add"
        label={isDesk ? 'Register batch' : 'Batch'}
        aria-label="Register batch"
        onPress={() => navigation.navigate('RegisterBatch')}
      />
    </>
  );
  return (
    <MeterBrowser
      title="Meters"
      subtitle={me.orgName}
      statuses={STATUSES_IN_ORDER}
      views={[WITHDRAWN_VIEW]}
      scope={{ mapOrgId }}
      tools={tools}
      extra={!isDesk && byCompany}
      emptyText={mapOrgId ? 'None has been allocated to this company.' : 'Register a batch to begin.'}
    />
  );
}
