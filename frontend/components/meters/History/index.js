import { View } from 'react-native';
import { useClock } from '@/components/hooks/useClock';
import { Card, Section, TimelineEntry } from '@/components/ui';
import { statusLooks } from '@/styles/tokens';
import { eventReason, eventTitle, lateArrival } from '../eventWords';

export default function History({ events }) {
  const clock = useClock();
  if (!events.length) return null;
  return (
    <Section title="History">
      <Card>
        <View>
          {[...events].reverse().map((event, index) => (
            <TimelineEntry
              key={event.version}
              tone={statusLooks[event.to].tone}
              title={eventTitle(event)}
              time={clock.when(event.capturedAt)}
              lines={[eventReason(event), event.byName && `By ${event.byName}`, lateArrival(event, clock)]}
              isLast={index === events.length - 1}
            />
          ))}
        </View>
      </Card>
    </Section>
  );
}
