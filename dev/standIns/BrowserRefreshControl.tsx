import { useRef, type SyntheticEvent } from "react";
import { ActivityIndicator, type RefreshControlProps } from "react-native";

const PULL_DISTANCE = 70;

/** Refreshes when the list is dragged down from its top, by touch or with the mouse. */
export default function BrowserRefreshControl({
  refreshing,
  onRefresh,
  tintColor,
  children,
}: RefreshControlProps) {
  const startYRef = useRef(Infinity);
  const wasPulledRef = useRef(false);

  function startDrag({ currentTarget }: SyntheticEvent, y = Infinity) {
    const scrollView = currentTarget.lastElementChild;
    startYRef.current = scrollView?.scrollTop === 0 ? y : Infinity;
  }

  function endDrag(y = 0) {
    wasPulledRef.current = y - startYRef.current > PULL_DISTANCE;
    if (wasPulledRef.current) onRefresh?.();
  }

  // Releasing the mouse after a drag also clicks the element under it.
  function suppressClickAfterPull(event: SyntheticEvent) {
    if (wasPulledRef.current) event.stopPropagation();
    wasPulledRef.current = false;
  }

  return (
    <div
      style={{ display: "flex", flexDirection: "column", flex: 1, minHeight: 0 }}
      onMouseDown={(event) => startDrag(event, event.clientY)}
      onMouseUp={(event) => endDrag(event.clientY)}
      onTouchStart={(event) => startDrag(event, event.touches[0]?.clientY)}
      onTouchEnd={(event) => endDrag(event.changedTouches[0]?.clientY)}
      onClickCapture={suppressClickAfterPull}
    >
      {refreshing && (
        <ActivityIndicator aria-label="Syncing" color={tintColor} style={{ padding: 12 }} />
      )}
      {children}
    </div>
  );
}
