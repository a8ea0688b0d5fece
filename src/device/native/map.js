import { useEffect, useRef, useState } from 'react';
import { Linking, Platform, StyleSheet } from 'react-native';
import NativeMapView, { Circle, Marker } from 'react-native-maps';
import appConfig from '../../../app.json';

const CAMERA_ANIMATION_MS = 250;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

const toCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

const toNativeRegion = region => ({
  ...toCoordinate(region),
  latitudeDelta: region.latDelta,
  longitudeDelta: region.lngDelta,
});

const fromNativeRegion = region => ({
  lat: region.latitude,
  lng: region.longitude,
  latDelta: region.latitudeDelta,
  lngDelta: region.longitudeDelta,
});

const isSameRegion = (first, second) =>
  Object.keys(first).every(key => first[key] === second[key]);

const MapView = ({
  region,
  markers,
  circles,
  isInteractive,
  mode,
  onRegionChange,
}) => {
  const mapRef = useRef(null);
  const visibleRegion = useRef(region);
  const [isReady, setIsReady] = useState(false);

  // The library's `region` prop would move the camera again for a region that it has just reported.
  useEffect(() => {
    if (isReady && !isSameRegion(region, visibleRegion.current)) {
      visibleRegion.current = region;
      mapRef.current.animateToRegion(
        toNativeRegion(region),
        CAMERA_ANIMATION_MS,
      );
    }
  }, [isReady, region]);

  const reportRegion = nativeRegion => {
    visibleRegion.current = fromNativeRegion(nativeRegion);
    onRegionChange?.(visibleRegion.current);
  };

  return (
    <NativeMapView
      // Android reads userInterfaceStyle only when it creates the map.
      key={mode}
      ref={mapRef}
      initialRegion={toNativeRegion(region)}
      userInterfaceStyle={mode}
      liteMode={!isInteractive}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={reportRegion}
      style={StyleSheet.absoluteFill}
    >
      {circles.map(circle => (
        <Circle
          key={circle.id}
          center={toCoordinate(circle)}
          radius={circle.radiusMeters}
          fillColor={circle.fillColor}
          strokeColor={circle.strokeColor}
        />
      ))}
      {markers.map(marker => (
        <Marker
          key={marker.id}
          coordinate={toCoordinate(marker)}
          anchor={CENTER_ANCHOR}
          accessibilityLabel={marker.label}
          onPress={() => marker.onPress?.()}
        >
          {marker.content}
        </Marker>
      ))}
    </NativeMapView>
  );
};

export default {
  /** Google Maps crashes without a key. Apple's maps need none. */
  isAvailable: Platform.OS === 'ios' || Boolean(appConfig.androidMapsApiKey),

  /** components/map/MarkerMap.js documents the props. */
  MapView,

  /** Shows a pin in the phone's own maps app. */
  openMapsApp: ({ lat, lng }) => {
    const point = `${lat.toFixed(6)},${lng.toFixed(6)}`;
    return Linking.openURL(
      Platform.OS === 'ios'
        ? `https://maps.apple.com/?ll=${point}&q=${point}`
        : `geo:${point}?q=${point}`,
    );
  },
};
