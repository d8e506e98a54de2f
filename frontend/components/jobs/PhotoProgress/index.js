import { AppText, Bar, Column } from '@/components/ui';
import { useUploads } from '../useUploads';

export default function PhotoProgress({ records }) {
  const { percent, words } = useUploads(records);
  const tone = records.some(({ upload }) => upload.failed) ? 'danger' : 'info';
  return (
    <Column gap="sm">
      <AppText kind="smallStrong" tone={tone}>
        {words}
      </AppText>
      <Bar parts={[{ count: percent, tone }]} total={100} />
      <AppText kind="small" tone="quiet">
        The record has arrived with small previews.
        {tone === 'info' && ' The full photos follow while you work.'}
      </AppText>
    </Column>
  );
}
