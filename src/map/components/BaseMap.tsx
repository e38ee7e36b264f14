import { useEffect, useState } from "react";
import { View } from "react-native";
import { useIsPhoneOnline } from "@/connection/useIsPhoneOnline";
import MapButton from "@/map/components/MapButton";
import { useServices } from "@/services/context";
import type { MapCanvasProps } from "@/services/mapTypes";
import AppText from "@/ui/AppText";
import Icon from "@/ui/Icon";
import { layoutStyles } from "@/ui/layout";
import { defineThemedStyles, SCREEN_MARGIN, useAppTheme } from "@/ui/theme";

/** Google Maps has no event for a failed tile, so a map that does not finish loading has failed. */
const TILE_TIMEOUT_MS = 15_000;

type Props = Omit<MapCanvasProps, "colors" | "onTilesLoaded"> & {
  /** The distance of the retry button from the bottom edge. */
  retryOffset: number;
};

/** Fills its parent with the themed map, and offers a retry when the tiles do not load. */
export default function BaseMap({ retryOffset, ...canvasProps }: Props) {
  const { MapCanvas } = useServices();
  const theme = useAppTheme();
  const styles = useThemedStyles();
  const isPhoneOnline = useIsPhoneOnline();
  const [attemptCount, setAttemptCount] = useState(1);
  const [tileState, setTileState] = useState<"loading" | "loaded" | "failed">("loading");

  useEffect(() => {
    if (tileState !== "loading") return;
    const timer = setTimeout(() => setTileState("failed"), TILE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [tileState, attemptCount]);

  function reloadMap() {
    setTileState("loading");
    setAttemptCount(attemptCount + 1);
  }

  if (!MapCanvas) {
    return (
      <View style={[styles.map, styles.unavailable]}>
        <Icon name="map" size={28} color="secondaryText" />
        <AppText variant="title">Map unavailable</AppText>
        <AppText color="secondaryText" style={layoutStyles.centeredText}>
          This build of Neritic has no Google Maps key.
        </AppText>
      </View>
    );
  }
  return (
    <View style={styles.map}>
      <MapCanvas
        key={attemptCount}
        colors={{ land: theme.mapLand, water: theme.mapWater, label: theme.secondaryText }}
        onTilesLoaded={() => setTileState("loaded")}
        {...canvasProps}
      />
      {(tileState === "failed" || !isPhoneOnline) && (
        <View style={[styles.retry, { bottom: retryOffset }]}>
          <MapButton
            isLabelVisible
            icon="sync"
            iconColor="accent"
            label="Map can’t load · Retry"
            onPress={reloadMap}
          />
        </View>
      )}
    </View>
  );
}

const useThemedStyles = defineThemedStyles((theme) => ({
  map: { flex: 1, backgroundColor: theme.fill },
  unavailable: { alignItems: "center", justifyContent: "center", gap: 4, padding: SCREEN_MARGIN },
  retry: { position: "absolute", alignSelf: "center" },
}));
