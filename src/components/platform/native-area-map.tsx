import Constants from "expo-constants";
import { useNavigation } from "expo-router";
import { useEffect, useRef, useState } from "react";
import { Platform, StyleSheet, useWindowDimensions } from "react-native";
import MapView, { Circle, Marker, PROVIDER_GOOGLE, type MapMarker, type MapStyleElement } from "react-native-maps";

import { buildMapMarkers, type AreaMapMarker } from "@/components/nearby/map-markers";
import { CenterDot, MapPin } from "@/components/nearby/map-pins";
import type { ColorTokens } from "@/constants/colors";
import { useColorSchemeName, useColorTokens } from "@/hooks/use-color-tokens";
import type { AreaMapProps } from "@/services/platform-components";
import { calculateMapRegion, getLongitudeSpan } from "@/utils/nearby/map-region";

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const CIRCLE_FILL_ALPHA_HEX = "1F";
const waterColors = { light: "#BFD6DC", dark: "#14262B" };

/** The Google Maps SDK ends the app when a map is shown without a key. */
export function hasMapsKey(): boolean {
  return Constants.expoConfig?.extra?.hasMapsKey?.[Platform.OS] === true;
}

function buildMapStyle(colors: ColorTokens, waterColor: string): MapStyleElement[] {
  return [
    { elementType: "geometry", stylers: [{ color: colors.brandTint }] },
    { elementType: "labels.icon", stylers: [{ visibility: "off" }] },
    { elementType: "labels.text.fill", stylers: [{ color: colors.mutedForeground }] },
    { elementType: "labels.text.stroke", stylers: [{ color: colors.card }] },
    { featureType: "poi", stylers: [{ visibility: "off" }] },
    { featureType: "road", elementType: "geometry", stylers: [{ color: colors.card }] },
    { featureType: "water", elementType: "geometry", stylers: [{ color: waterColor }] },
  ];
}

export function NativeAreaMap({ center, radiusKm, pins, selectedPinId, onPressPins, insets }: AreaMapProps) {
  const colors = useColorTokens();
  const colorSchemeName = useColorSchemeName();
  const navigation = useNavigation();
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const initialRegion = calculateMapRegion(center, radiusKm);
  const [longitudeSpan, setLongitudeSpan] = useState(initialRegion.longitudeDelta);
  const markers = buildMapMarkers(pins, selectedPinId, useWindowDimensions().width / longitudeSpan);

  // From iOS 26 a swipe anywhere on the screen goes back, which competes with panning the map.
  useEffect(() => navigation.setOptions({ fullScreenGestureEnabled: false }), [navigation]);

  useEffect(() => {
    if (isReady) mapRef.current?.animateToRegion(calculateMapRegion(center, radiusKm));
  }, [isReady, center, radiusKm]);

  const centerCoordinate = { latitude: center.lat, longitude: center.lng };
  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      initialRegion={initialRegion}
      customMapStyle={buildMapStyle(colors, waterColors[colorSchemeName])}
      mapPadding={{ ...insets, left: 0, right: 0 }}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={(region) => setLongitudeSpan(getLongitudeSpan(region))}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      style={StyleSheet.absoluteFill}
    >
      <Circle
        center={centerCoordinate}
        radius={radiusKm * 1000}
        strokeColor={colors.brand}
        fillColor={`${colors.brand}${CIRCLE_FILL_ALPHA_HEX}`}
      />
      <Marker coordinate={centerCoordinate} anchor={CENTER_ANCHOR} tappable={false}>
        <CenterDot />
      </Marker>
      {markers.map((marker) => (
        // A marker is a bitmap of its view. The key renews it when the selection or the colors change.
        <PinMarker
          key={`${marker.key}/${marker.isSelected}/${colorSchemeName}`}
          marker={marker}
          onPress={() => onPressPins(marker.pins)}
        />
      ))}
    </MapView>
  );
}

function PinMarker({ marker, onPress }: { marker: AreaMapMarker; onPress: () => void }) {
  const markerRef = useRef<MapMarker>(null);
  const [isDrawn, setIsDrawn] = useState(false);

  // Android stops tracking after a few frames, usually before the photo has loaded.
  useEffect(() => {
    if (isDrawn) markerRef.current?.redraw();
  }, [isDrawn]);

  return (
    <Marker
      ref={markerRef}
      accessibilityLabel={marker.label}
      coordinate={{ latitude: marker.lat, longitude: marker.lng }}
      anchor={CENTER_ANCHOR}
      zIndex={marker.isSelected ? 2 : 1}
      // Tracking redraws the bitmap on every frame.
      tracksViewChanges={!isDrawn}
      onPress={onPress}
    >
      <MapPin marker={marker} onDrawn={() => setIsDrawn(true)} />
    </Marker>
  );
}
