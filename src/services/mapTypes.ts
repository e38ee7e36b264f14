import type { ReactNode, Ref } from "react";

export type Position = { lat: number; lon: number };

/** `zoom` is a Web Mercator level: the world is 256 × 2^zoom points wide. */
export type MapCamera = Position & { zoom: number };

/** In degrees. Across the antimeridian, `west` is below -180 or `east` is above 180. */
export type MapBounds = { west: number; south: number; east: number; north: number };

export type MapMarker = {
  /** Must change whenever `view` does, because the native map caches the rendered view. */
  key: string;
  position: Position;
  label: string;
  view: ReactNode;
  onPress?: () => void;
};

export type MapLine = { positions: Position[]; color: string; width: number };

export type MapCanvasHandle = { moveCamera: (camera: MapCamera, durationMs: number) => void };

/** A north-up map that only draws. Clustering, selection and callouts belong to the caller. */
export type MapCanvasProps = {
  ref?: Ref<MapCanvasHandle>;
  initialCamera: MapCamera;
  markers: MapMarker[];
  /** Later lines are drawn above earlier ones. */
  lines: MapLine[];
  colors: { land: string; water: string; label: string };
  isSatellite?: boolean;
  isInteractive: boolean;
  /** Called continuously while the camera moves. */
  onMove?: (bounds: MapBounds) => void;
  onMoveEnd?: (bounds: MapBounds) => void;
  onPress?: () => void;
  onTilesLoaded: () => void;
};
