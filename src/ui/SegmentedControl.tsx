import { View } from "react-native";
import AppText from "@/ui/AppText";
import { playSelectionHaptic } from "@/ui/haptics";
import { CONTROL_SHADOW, defineThemedStyles, MIN_TOUCH_SIZE, RADII } from "@/ui/theme";
import Touchable from "@/ui/Touchable";

type Props<Value> = {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export default function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>) {
  const styles = useThemedStyles();

  function selectValue(nextValue: Value) {
    playSelectionHaptic();
    onChange(nextValue);
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => selectValue(option.value)}
          style={styles.touchTarget}
        >
          <View style={[styles.segment, option.value === value && styles.selected]}>
            <AppText variant="strong" numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {option.label}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useThemedStyles = defineThemedStyles((theme) => ({
  control: { flexDirection: "row", borderRadius: RADII.capsule, backgroundColor: theme.fill },
  touchTarget: { flexGrow: 1, minWidth: 52, height: MIN_TOUCH_SIZE, padding: 3 },
  segment: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 6,
    borderRadius: RADII.capsule,
  },
  selected: { backgroundColor: theme.surface, boxShadow: CONTROL_SHADOW },
}));
