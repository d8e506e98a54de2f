import { useNavigation } from '@react-navigation/native';
import { ScrollView } from 'react-native';
import { useIsDesk } from '@/components/hooks/useIsDesk';
import Screen from '@/components/live/Screen';
import PinMap from '@/components/map/PinMap';
import { Awaiting, Blank } from '@/components/ui';
import MapLegend from '../MapLegend';

/** A Map tab. A pin opens its meter, waiting job or person. `blank` is what it says with no pins. */
export default function MapScreen({ live, pins, subtitle, filters, blank }) {
  const { navigate } = useNavigation();
  const isDesk = useIsDesk();
  const legend = <MapLegend pins={pins} />;
  // Wrapped, the legend would take a third of a small phone's map.
  const toolbar = (
    <>
      {filters}
      {isDesk ? (
        legend
      ) : (
        <ScrollView horizontal tabIndex={0} showsHorizontalScrollIndicator={false}>
          {legend}
        </ScrollView>
      )}
    </>
  );
  return (
    <Screen wide title="Map" subtitle={subtitle} toolbar={toolbar}>
      {!pins && <Awaiting live={live} />}
      {pins?.length === 0 && <Blank icon="map-outline" title="No jobs to show" {...blank} />}
      {pins?.length > 0 && (
        <PinMap
          fill
          label="Map of jobs"
          pins={pins}
          onOpen={(id, { kind }) => (kind === 'waiting' ? navigate('Job', { id }) : navigate('Meter', { serial: id }))}
          onOpenPerson={(uid) => navigate('Installer', { uid })}
        />
      )}
    </Screen>
  );
}
