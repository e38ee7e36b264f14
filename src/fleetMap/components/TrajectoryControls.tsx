import { StyleSheet, View } from "react-native";
import { PRESET_OPTIONS, type PresetKind } from "@/dateRanges/periods";
import FloatingSurface from "@/map/components/FloatingSurface";
import MapButton from "@/map/components/MapButton";
import SegmentedControl from "@/ui/SegmentedControl";
import { SCREEN_MARGIN } from "@/ui/theme";

/** Google's terms require that its logo in the bottom left corner stays visible. */
const LOGO_CLEARANCE = 40;

type Props = {
  kind: PresetKind;
  onChange: (kind: PresetKind) => void;
  /** Set when the track could not be loaded. */
  onRetry?: () => void;
};

export default function TrajectoryControls({ kind, onChange, onRetry }: Props) {
  return (
    <View style={styles.controls}>
      {onRetry && (
        <MapButton
          isLabelVisible
          icon="sync"
          iconColor="accent"
          label="Track incomplete · Retry"
          onPress={onRetry}
        />
      )}
      <FloatingSurface>
        <SegmentedControl
          label="Track length"
          options={PRESET_OPTIONS}
          value={kind}
          onChange={onChange}
        />
      </FloatingSurface>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: "absolute",
    left: SCREEN_MARGIN,
    bottom: LOGO_CLEARANCE,
    alignItems: "flex-start",
    gap: 8,
  },
});
