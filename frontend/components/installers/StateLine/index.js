import { AppText, Icon, Row } from '@/components/ui';

const LOOKS = {
  on_job: { icon: 'construct', tone: 'good' },
  between: { icon: 'navigate', tone: 'good' },
  idle: { icon: 'pause-circle', tone: 'warning' },
  not_started: { icon: 'alarm-outline', tone: 'info' },
  out_of_contact: { icon: 'cloud-offline-outline', tone: 'neutral' },
  finished: { icon: 'checkmark-done', tone: 'neutral' },
  no_jobs: { icon: 'file-tray-outline', tone: 'neutral' },
  off: { icon: 'calendar-clear-outline', tone: 'stock' },
  after_hours: { icon: 'moon-outline' },
  inactive: { icon: 'person-outline' },
};

export default function StateLine({ state, kind = 'small', numberOfLines }) {
  const { icon, tone } = LOOKS[state.kind];
  return (
    <Row gap={kind === 'small' ? 'sm' : 'xs'}>
      <Icon name={icon} tone={tone} size={kind === 'small' ? 15 : 12} />
      <AppText kind={kind} tone={tone ?? 'quiet'} numberOfLines={numberOfLines}>
        {state.text}
      </AppText>
    </Row>
  );
}
