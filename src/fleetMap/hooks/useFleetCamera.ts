import { useRef, useState } from "react";
import { useReducedMotion, useSharedValue } from "react-native-reanimated";
import { fitCamera } from "@/map/fitCamera";
import { getBoundsCamera, getCameraBounds } from "@/map/mercator";
import type { MapBounds, MapCamera, MapCanvasHandle, Position } from "@/services/mapTypes";
import type { Size } from "@/ui/useLayoutSize";

const MOVE_DURATION_MS = 600;
/** Keeps fitted markers clear of the floating controls. */
const FIT_PADDING = 84;
const MAX_FLEET_ZOOM = 11;

export function useFleetCamera(initialPositions: Position[], size: Size) {
  const mapRef = useRef<MapCanvasHandle>(null);
  const durationMs = useReducedMotion() ? 0 : MOVE_DURATION_MS;
  const buildFittedCamera = (positions: Position[], maxZoom: number) =>
    fitCamera(
      positions,
      { ...size, height: size.height - FIT_PADDING },
      { padding: FIT_PADDING, maxZoom },
    );
  const moveCamera = (camera: MapCamera) => mapRef.current?.moveCamera(camera, durationMs);

  // `bounds` changes when a movement ends. `liveBounds` follows it without a React render.
  const [bounds, setBounds] = useState(() =>
    getCameraBounds(buildFittedCamera(initialPositions, MAX_FLEET_ZOOM), size),
  );
  const liveBounds = useSharedValue(bounds);
  const camera = getBoundsCamera(bounds, size.width);

  return {
    bounds,
    liveBounds,
    canvasProps: {
      ref: mapRef,
      initialCamera: camera,
      onMove: (nextBounds: MapBounds) => liveBounds.set(nextBounds),
      onMoveEnd(nextBounds: MapBounds) {
        liveBounds.set(nextBounds);
        setBounds(nextBounds);
      },
    },
    fitPositions: (positions: Position[], maxZoom = MAX_FLEET_ZOOM) =>
      moveCamera(buildFittedCamera(positions, maxZoom)),
    centerPosition: ({ lat, lon }: Position, minZoom: number) =>
      moveCamera({ lat, lon, zoom: Math.max(camera.zoom, minZoom) }),
  };
}
