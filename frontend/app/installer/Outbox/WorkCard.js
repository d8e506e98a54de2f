import { AMENDABLE, FAILURE_REASONS } from '@rules';
import StoredPhotos from '@/components/jobs/StoredPhotos';
import { Card, Fact, LinkRow } from '@/components/ui';

const KINDS = {
  start: 'Start',
  install: 'Installation',
  fail: 'Failure report',
  undo_start: 'Undo start',
  amend: 'Correction',
};

function Contents({ work: { customer, payload = {}, photos } }) {
  return (
    <>
      <Fact label="Customer">{customer?.name}</Fact>
      {Object.entries(AMENDABLE).map(([field, label]) => (
        <Fact key={field} label={label}>
          {payload[field]}
        </Fact>
      ))}
      <Fact label="Reason">{FAILURE_REASONS[payload.reason]?.label}</Fact>
      <Fact label="Note">{payload.note}</Fact>
      {photos.length > 0 && <StoredPhotos paths={photos} />}
    </>
  );
}

/** An action, form or kept record with all that it holds. With `onOpen`, only its heading shows. */
export default function WorkCard({ work, name = KINDS[work.kind], icon, tone, text, onOpen, children }) {
  return (
    <Card testID={`${work.kind}-${work.serial}`}>
      <LinkRow icon={icon} tone={tone} title={`${name} · ${work.serial}`} text={text} onPress={onOpen} />
      {!onOpen && <Contents work={work} />}
      {children}
    </Card>
  );
}
