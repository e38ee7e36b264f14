import { clamp } from "es-toolkit/math";
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type PointerEvent,
} from "react";
import { StyleSheet, View } from "react-native";
import {
  getCameraBounds,
  getPointsPerDegree,
  projectLatitude,
  projectToScreen,
  unprojectLatitude,
} from "@/map/mercator";
import type { MapCamera, MapCanvasProps, Position } from "@/services/mapTypes";
import { useLayoutSize, type Size } from "@/ui/useLayoutSize";
import { drawLand } from "./coastline";

const SATELLITE_COLORS = { land: "#3F5238", water: "#16344A" };
const IDLE_DELAY_MS = 100;
const MAX_CLICK_DISTANCE = 6;

function panCamera({ lat, lon, zoom }: MapCamera, deltaX: number, deltaY: number): MapCamera {
  const scale = getPointsPerDegree(zoom);
  return {
    zoom,
    lon: lon - deltaX / scale,
    lat: unprojectLatitude(projectLatitude(lat) + deltaY / scale),
  };
}

function zoomCamera(camera: MapCamera, levelCount: number): MapCamera {
  return { ...camera, zoom: clamp(camera.zoom + levelCount, 1, 19) };
}

function MapLayers({
  camera,
  size,
  ...props
}: Omit<MapCanvasProps, "ref"> & { camera: MapCamera; size: Size }) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const { land, water } = props.isSatellite ? SATELLITE_COLORS : props.colors;
  const bounds = getCameraBounds(camera, size);
  const projectPosition = (position: Position) => projectToScreen(position, bounds, size);
  const reportMove = useEffectEvent(() => props.onMove?.(bounds));
  const reportMoveEnd = useEffectEvent(() => props.onMoveEnd?.(bounds));
  const reportTilesLoaded = useEffectEvent(props.onTilesLoaded);

  useEffect(() => {
    if (canvasRef.current) drawLand(canvasRef.current, camera, land);
    reportTilesLoaded();
    reportMove();
    const timer = setTimeout(() => reportMoveEnd(), IDLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [camera, size, land]);

  return (
    <>
      <canvas ref={canvasRef} className="map" style={{ ...size, background: water }} />
      <svg
        className="map"
        {...size}
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
        onClick={props.onPress}
      >
        {props.lines.map(({ positions, color, width }, index) => {
          const points = positions.map(projectPosition).map(({ x, y }) => `${x},${y}`);
          return (
            <polyline key={index} points={points.join(" ")} stroke={color} strokeWidth={width} />
          );
        })}
      </svg>
      {props.markers.map(({ key, position, label, view, onPress }) => {
        const { x, y } = projectPosition(position);
        return (
          <button
            key={key}
            className="map-marker"
            aria-label={label}
            style={{ left: x, top: y }}
            onClick={onPress}
          >
            {view}
          </button>
        );
      })}
    </>
  );
}

/** Stands in for Google Maps. Drag to pan, and use the wheel to zoom. */
export default function CoastlineMap({ ref, ...props }: MapCanvasProps) {
  const [camera, setCamera] = useState(props.initialCamera);
  const [size, handleLayout] = useLayoutSize();
  const dragDistanceRef = useRef(0);
  useImperativeHandle(ref, () => ({ moveCamera: (nextCamera) => setCamera(nextCamera) }));

  function handlePointerMove({ buttons, movementX, movementY }: PointerEvent) {
    if (buttons !== 1) return;
    dragDistanceRef.current += Math.hypot(movementX, movementY);
    setCamera((current) => panCamera(current, movementX, movementY));
  }

  return (
    <View onLayout={handleLayout} style={StyleSheet.absoluteFill}>
      <div
        className="map"
        style={props.isInteractive ? { touchAction: "none" } : { pointerEvents: "none" }}
        onPointerDown={() => (dragDistanceRef.current = 0)}
        onPointerMove={handlePointerMove}
        onClickCapture={(event) =>
          dragDistanceRef.current > MAX_CLICK_DISTANCE && event.stopPropagation()
        }
        onDoubleClick={() => setCamera(zoomCamera(camera, 1))}
        onWheel={({ deltaY }) => setCamera((current) => zoomCamera(current, -deltaY / 200))}
      >
        {size && <MapLayers {...props} camera={camera} size={size} />}
      </div>
    </View>
  );
}
