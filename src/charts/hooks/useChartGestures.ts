import { useEffect } from "react";
import { Gesture } from "react-native-gesture-handler";
import { useSharedValue, type SharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { snapToReading, type SeriesData } from "@/charts/series";
import { getTimeAtRatio, isZoomedIn, panViewport, zoomViewport } from "@/charts/viewport";
import type { TimeRange } from "@/time/durations";

const CURSOR_REPORT_INTERVAL_MS = 100;
const LONG_PRESS_MS = 250;
const DRAG_THRESHOLD = 10;

export type ChartInteraction = {
  /** The whole period. */
  range: TimeRange;
  visibleRange: TimeRange;
  /** Called when a gesture ends. */
  onVisibleRangeChange: (range: TimeRange) => void;
  /** Called at most every 100 ms while the crosshair moves, and when it stops. */
  onCursorChange: (timeMs: number | null) => void;
};

/** Returns true at most once per `CURSOR_REPORT_INTERVAL_MS`. */
function throttleCursorReport(lastReportMs: SharedValue<number>): boolean {
  "worklet";
  if (Date.now() - lastReportMs.get() < CURSOR_REPORT_INTERVAL_MS) return false;
  lastReportMs.set(Date.now());
  return true;
}

/** The gestures write to shared values on the UI thread; no React render happens per frame. */
export function useChartGestures(
  dataSets: SeriesData[],
  width: number,
  interaction: ChartInteraction,
) {
  const { range, visibleRange, onVisibleRangeChange, onCursorChange } = interaction;
  const viewport = useSharedValue(visibleRange);
  const cursorMs = useSharedValue<number | null>(null);
  const focalRatio = useSharedValue(0.5);
  const lastReportMs = useSharedValue(0);

  useEffect(() => viewport.set(visibleRange), [viewport, visibleRange]);

  function reportState() {
    "worklet";
    scheduleOnRN(onVisibleRangeChange, viewport.get());
    scheduleOnRN(onCursorChange, cursorMs.get());
  }

  function moveCursor({ x }: { x: number }) {
    "worklet";
    const ratio = Math.max(0, Math.min(1, x / width));
    cursorMs.set(snapToReading(dataSets, getTimeAtRatio(viewport.get(), ratio)));
    if (throttleCursorReport(lastReportMs)) scheduleOnRN(onCursorChange, cursorMs.get());
  }

  // A vertical drag fails this gesture, which leaves it to the scroll view.
  const drag = Gesture.Pan()
    .maxPointers(1)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onChange((event) => {
      "worklet";
      const isZoomed = isZoomedIn(viewport.get(), range);
      if (isZoomed) viewport.set(panViewport(viewport.get(), -event.changeX / width, range));
      else moveCursor(event);
    })
    .onEnd(reportState);

  const longPressDrag = Gesture.Pan()
    .maxPointers(1)
    .activateAfterLongPress(LONG_PRESS_MS)
    .onStart(moveCursor)
    .onUpdate(moveCursor)
    .onEnd(reportState);

  // Unlike the event's `focalX`, touch positions are relative to the view on every platform.
  const pinch = Gesture.Pinch()
    .onTouchesDown(({ allTouches: [first, second] }) => {
      "worklet";
      if (first && second) focalRatio.set((first.x + second.x) / 2 / width);
    })
    .onChange(({ scaleChange }) => {
      "worklet";
      viewport.set(zoomViewport(viewport.get(), scaleChange, focalRatio.get(), range));
    })
    .onEnd(reportState);

  const tap = Gesture.Tap()
    .maxDistance(DRAG_THRESHOLD)
    .onStart((event) => {
      "worklet";
      moveCursor(event);
      reportState();
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDelay(LONG_PRESS_MS)
    .onStart(() => {
      "worklet";
      viewport.set(range);
      cursorMs.set(null);
      reportState();
    });

  const gesture = Gesture.Race(
    Gesture.Simultaneous(pinch, drag),
    longPressDrag,
    Gesture.Exclusive(doubleTap, tap),
  );
  return { gesture, viewport, cursorMs };
}
