import { useEffect, useImperativeHandle, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import MapView, { Marker, Polyline, PROVIDER_GOOGLE, type Region } from "react-native-maps";
import type {
  MapBounds,
  MapCamera,
  MapCanvasProps,
  MapLine,
  MapMarker,
  Position,
} from "@/services/mapTypes";

const MARKER_DRAW_TIME_MS = 500;

function convertPosition({ lat, lon }: Position) {
  return { latitude: lat, longitude: lon };
}

function convertCamera(camera: MapCamera) {
  return { center: convertPosition(camera), zoom: camera.zoom, heading: 0, pitch: 0 };
}

function convertRegion({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): MapBounds {
  // Android subtracts the west edge from the east edge, which is negative across the antimeridian.
  const widthDeg = longitudeDelta > 0 ? longitudeDelta : longitudeDelta + 360;
  return {
    west: longitude - widthDeg / 2,
    east: longitude + widthDeg / 2,
    south: latitude - latitudeDelta / 2,
    north: latitude + latitudeDelta / 2,
  };
}

function buildMapStyle({ land, water, label }: MapCanvasProps["colors"]) {
  return [
    { elementType: "geometry", stylers: [{ color: land }] },
    { elementType: "labels.text.fill", stylers: [{ color: label }] },
    { elementType: "labels.text.stroke", stylers: [{ color: land }] },
    { elementType: "labels.icon", stylers: [{ visibility: "off" }] },
    { featureType: "road", stylers: [{ visibility: "off" }] },
    { featureType: "water", elementType: "geometry", stylers: [{ color: water }] },
  ];
}

/** Android restores a line's first coordinates when its screen reappears, so a change remounts it. */
function getLineKey({ positions, color }: MapLine): string {
  return JSON.stringify([color, positions.length, positions[0], positions.at(-1)]);
}

function GoogleMarker({ marker }: { marker: MapMarker }) {
  // Tracking redraws the marker on every frame, so it ends once the view has been drawn.
  const [isDrawn, setIsDrawn] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsDrawn(true), MARKER_DRAW_TIME_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      accessibilityLabel={marker.label}
      coordinate={convertPosition(marker.position)}
      anchor={{ x: 0.5, y: 0.5 }}
      tracksViewChanges={!isDrawn}
      tappable={marker.onPress !== undefined}
      onPress={marker.onPress}
    >
      {marker.view}
    </Marker>
  );
}

export default function GoogleMapCanvas({ ref, ...props }: MapCanvasProps) {
  const mapRef = useRef<MapView>(null);
  const isReadyRef = useRef(false);
  const pendingCameraRef = useRef<MapCamera>(null);

  // Android discards a camera change that arrives before the map is ready.
  function applyPendingCamera() {
    if (pendingCameraRef.current)
      mapRef.current?.setCamera(convertCamera(pendingCameraRef.current));
    pendingCameraRef.current = null;
    isReadyRef.current = true;
  }

  useImperativeHandle(ref, () => ({
    moveCamera(camera, duration) {
      if (!isReadyRef.current) pendingCameraRef.current = camera;
      else if (duration > 0) mapRef.current?.animateCamera(convertCamera(camera), { duration });
      else mapRef.current?.setCamera(convertCamera(camera));
    },
  }));

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      provider={PROVIDER_GOOGLE}
      initialCamera={convertCamera(props.initialCamera)}
      mapType={props.isSatellite ? "hybrid" : "standard"}
      customMapStyle={buildMapStyle(props.colors)}
      scrollEnabled={props.isInteractive}
      zoomEnabled={props.isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onRegionChange={(region) => props.onMove?.(convertRegion(region))}
      onRegionChangeComplete={(region) => props.onMoveEnd?.(convertRegion(region))}
      onMapReady={applyPendingCamera}
      onMapLoaded={props.onTilesLoaded}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== "marker-press") props.onPress?.();
      }}
    >
      {props.lines.map((line, index) => (
        <Polyline
          key={`${index} ${getLineKey(line)}`}
          coordinates={line.positions.map(convertPosition)}
          strokeColor={line.color}
          strokeWidth={line.width}
          zIndex={index}
        />
      ))}
      {props.markers.map((marker) => (
        // A theme change recolors the markers, so it must replace their cached views too.
        <GoogleMarker key={`${marker.key} ${props.colors.water}`} marker={marker} />
      ))}
    </MapView>
  );
}
