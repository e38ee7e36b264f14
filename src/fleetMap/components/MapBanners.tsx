import { router } from "expo-router";
import { useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { Buoy } from "@/api/types";
import { getLastFix } from "@/buoys/status";
import ConnectionBanner from "@/connection/ConnectionBanner";
import type { QueryState } from "@/connection/queryState";
import BuoyListSheet from "@/fleetMap/components/BuoyListSheet";
import MapButton from "@/map/components/MapButton";
import { layoutStyles } from "@/ui/layout";
import { formatCount } from "@/ui/numbers";
import { defineThemedStyles, RADII } from "@/ui/theme";

type Props = { query: QueryState; buoys: Buoy[] };

export default function MapBanners({ query, buoys }: Props) {
  const styles = useThemedStyles();
  const { top } = useSafeAreaInsets();
  const [isListOpen, setIsListOpen] = useState(false);
  const buoysWithoutFix = buoys.filter((buoy) => !getLastFix(buoy));

  return (
    <View style={[layoutStyles.contentColumn, styles.banners, { top: top + 8 }]}>
      <View style={styles.opaqueBackground}>
        <ConnectionBanner query={query} />
      </View>
      {buoys.length === 0 && (
        <MapButton
          isLabelVisible
          icon="add"
          iconColor="accent"
          label="Add a buoy to see it here"
          onPress={() => router.push("/buoy/new")}
        />
      )}
      {buoysWithoutFix.length > 0 && (
        <MapButton
          isLabelVisible
          icon="noPosition"
          iconColor="warning"
          label={`${formatCount(buoysWithoutFix.length, "buoy")} without position`}
          onPress={() => setIsListOpen(true)}
        />
      )}
      <BuoyListSheet
        title="No GPS fix"
        buoys={buoysWithoutFix}
        isOpen={isListOpen}
        onClose={() => setIsListOpen(false)}
      />
    </View>
  );
}

const useThemedStyles = defineThemedStyles((theme) => ({
  banners: { position: "absolute", alignItems: "center", gap: 8, pointerEvents: "box-none" },
  opaqueBackground: {
    alignSelf: "stretch",
    borderRadius: RADII.tile,
    backgroundColor: theme.surface,
  },
}));
