import { useMutation } from "@tanstack/react-query";
import { StyleSheet, View } from "react-native";
import MapButton from "@/map/components/MapButton";
import { useServices } from "@/services/context";
import type { Position } from "@/services/mapTypes";
import { GAP, SCREEN_MARGIN } from "@/ui/theme";

type Props = {
  isSatellite: boolean;
  onSatelliteChange: (isSatellite: boolean) => void;
  onFitFleet: () => void;
  onLocate: (position: Position) => void;
};

export default function MapControls({
  isSatellite,
  onSatelliteChange,
  onFitFleet,
  onLocate,
}: Props) {
  const { location } = useServices();
  const locate = useMutation({
    async mutationFn() {
      const isGranted = await location.requestPermission();
      if (isGranted) onLocate(await location.getPosition());
      return { isRefused: !isGranted };
    },
  });

  return (
    <View style={styles.controls}>
      <MapButton
        icon="layers"
        label="Satellite view"
        isSelected={isSatellite}
        onPress={() => onSatelliteChange(!isSatellite)}
      />
      <MapButton icon="fit" label="Show all buoys" onPress={onFitFleet} />
      {!locate.data?.isRefused && (
        <MapButton
          icon="locate"
          label={locate.isError ? "No location · Retry" : "Center on me"}
          isLabelVisible={locate.isError}
          isBusy={locate.isPending}
          onPress={locate.mutate}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: "absolute",
    right: SCREEN_MARGIN,
    bottom: SCREEN_MARGIN,
    alignItems: "flex-end",
    gap: GAP,
    pointerEvents: "box-none",
  },
});
