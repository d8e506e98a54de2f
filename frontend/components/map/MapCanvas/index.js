import Constants from 'expo-constants';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { AppText, Column, IconButton, LinkRow, Row } from '@/components/ui';
import Mark from '../Mark';
import { lookOf, useMarks } from '../marks';
import { openInMaps } from '../links';
import styles from './styles';

const MOST_LISTED = 50;

const regionOf = ({ south, north, west, east }) => ({
  latitude: (south + north) / 2,
  longitude: (west + east) / 2,
  latitudeDelta: north - south,
  longitudeDelta: east - west,
});

function viewOf({ latitude, longitude, latitudeDelta, longitudeDelta }) {
  const box = {
    south: latitude - latitudeDelta,
    north: latitude + latitudeDelta,
    west: longitude - longitudeDelta,
    east: longitude + longitudeDelta,
  };
  return { box, zoom: Math.log2(360 / longitudeDelta) };
}

function GoogleMap({ pins, box, onMark, onPlace, onMove }) {
  const map = useRef(null);
  const [firstRegion] = useState(() => regionOf(box));
  const [view, setView] = useState(() => viewOf(firstRegion));
  const marks = useMarks(pins, view);
  const fit = useEffectEvent(() => box && map.current?.animateToRegion(regionOf(box), 250));
  const boxKey = JSON.stringify(box);
  useEffect(() => {
    fit();
  }, [boxKey]);

  return (
    <MapView
      ref={map}
      provider="google"
      style={StyleSheet.absoluteFill}
      initialRegion={firstRegion}
      toolbarEnabled={false}
      onPanDrag={onMove}
      onRegionChangeComplete={(region, { isGesture }) => {
        setView(viewOf(region));
        if (isGesture) onMove?.();
      }}
      onPress={({ nativeEvent: { coordinate } }) => onPlace?.({ lat: coordinate.latitude, lng: coordinate.longitude })}
    >
      {marks.map((mark) => (
        // Android does not repaint a marker whose look changes, so the look is in its key.
        <Marker
          key={`${mark.id} ${lookOf(mark)}`}
          coordinate={{ latitude: mark.lat, longitude: mark.lng }}
          anchor={{ x: 0.5, y: mark.caption ? 1 : 0.5 }}
          zIndex={mark.person ? 1 : 0}
          accessibilityLabel={mark.label}
          onPress={() => onMark(mark)}
        >
          <View collapsable={false} style={!mark.caption && styles.target}>
            <Mark mark={mark} />
          </View>
        </Marker>
      ))}
    </MapView>
  );
}

/** Without a key, react-native-maps would crash the app. */
function Coordinates({ pins, onMark }) {
  const shown = [...pins.filter(({ person }) => person), ...pins.filter(({ person }) => !person)].slice(0, MOST_LISTED);
  return (
    <ScrollView nestedScrollEnabled contentContainerStyle={styles.list}>
      <AppText kind="small" tone="quiet">
        This build has no map key, so places are given as coordinates.
      </AppText>
      {shown.map((pin) => (
        <Row key={pin.id}>
          <Column grow>
            <LinkRow
              title={pin.label}
              text={[`${pin.lat.toFixed(5)}, ${pin.lng.toFixed(5)}`, pin.age].filter(Boolean).join(' · ')}
              onPress={() => onMark(pin)}
            />
          </Column>
          <IconButton label={`Open ${pin.label} in a maps app`} icon="open-outline" onPress={() => openInMaps(pin)} />
        </Row>
      ))}
      {pins.length > MOST_LISTED && (
        <AppText kind="small" tone="quiet">
          And {pins.length - MOST_LISTED} more.
        </AppText>
      )}
    </ScrollView>
  );
}

/** Fits `box` whenever it changes, and stays put while there is none. `onMove` hears the user's own moves. */
export default function MapCanvas(props) {
  return Constants.expoConfig.extra.mapKeys[Platform.OS] ? <GoogleMap {...props} /> : <Coordinates {...props} />;
}
