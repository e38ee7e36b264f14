import { View, type LayoutChangeEvent } from "react-native";
import AppText from "@/ui/AppText";
import { playSelectionHaptic } from "@/ui/haptics";
import Icon from "@/ui/Icon";
import type { IconName } from "@/ui/icons";
import { defineThemedStyles, getTint, MIN_TOUCH_SIZE, RADII, type ColorRole } from "@/ui/theme";
import Touchable from "@/ui/Touchable";

const SELECTED_COLORS = { radio: "background", checkbox: "accent" } as const;

type Props = {
  label: string;
  role: keyof typeof SELECTED_COLORS;
  isSelected: boolean;
  onPress: () => void;
  /** Shown while the chip is selected. */
  selectedIcon?: IconName;
  color?: ColorRole;
  onLayout?: (event: LayoutChangeEvent) => void;
};

export default function Chip({ label, role, isSelected, selectedIcon, ...props }: Props) {
  const styles = useThemedStyles();
  const color = isSelected ? SELECTED_COLORS[role] : props.color;

  function handlePress() {
    playSelectionHaptic();
    props.onPress();
  }

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={handlePress}
      onLayout={props.onLayout}
      style={styles.touchTarget}
    >
      <View style={[styles.capsule, isSelected && styles[role]]}>
        {isSelected && selectedIcon && <Icon name={selectedIcon} color={color} size={16} />}
        <AppText variant="strong" color={color}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useThemedStyles = defineThemedStyles((theme) => ({
  touchTarget: { minHeight: MIN_TOUCH_SIZE, paddingVertical: 4 },
  capsule: {
    minHeight: 36,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderRadius: RADII.capsule,
    backgroundColor: theme.surface,
  },
  radio: { backgroundColor: theme.text },
  checkbox: { backgroundColor: getTint(theme.accent) },
}));
