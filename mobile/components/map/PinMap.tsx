import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { frameOf, mapStyles, type PinMapProps } from './pins';
import { PlainMap } from './PlainMap';

// Android's map view crashes without the operator's own key.
const hasMapView = Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasAndroidMapsKey === true;

export function PinMap(props: PinMapProps): ReactNode {
  const frame = frameOf(props);
  if (!hasMapView || !frame) return <PlainMap {...props} />;
  const { lat, lng, latSpan, lngSpan } = frame;
  return (
    <View style={mapStyles.ground}>
      <MapView
        // The region is read once, so that the map can be moved. Other pins start it afresh.
        key={`${lat} ${lng} ${latSpan}`}
        initialRegion={{
          latitude: lat,
          longitude: lng,
          latitudeDelta: Math.min(latSpan, 90),
          longitudeDelta: Math.min(lngSpan, 180),
        }}
        toolbarEnabled={false}
        // A map that only shows a place leaves drags to the page around it.
        scrollEnabled={Boolean(props.onPick)}
        style={StyleSheet.absoluteFill}
      >
        {props.pins.map((pin) => (
          <Marker
            key={pin.id}
            coordinate={{ latitude: pin.lat, longitude: pin.lng }}
            title={pin.label}
            onCalloutPress={() => props.onPick?.(pin.id)}
          />
        ))}
      </MapView>
    </View>
  );
}
