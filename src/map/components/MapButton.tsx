import { ActivityIndicator, StyleSheet } from "react-native";
import FloatingSurface from "@/map/components/FloatingSurface";
import AppText from "@/ui/AppText";
import Icon from "@/ui/Icon";
import type { IconName } from "@/ui/icons";
import { layoutStyles } from "@/ui/layout";
import type { ColorRole } from "@/ui/theme";
import Touchable from "@/ui/Touchable";

type Props = {
  icon: IconName;
  iconColor?: ColorRole;
  label: string;
  /** Makes the round button a capsule with text. */
  isLabelVisible?: boolean;
  isSelected?: boolean;
  isBusy?: boolean;
  onPress: () => void;
};

export default function MapButton({
  icon,
  iconColor,
  label,
  isLabelVisible,
  isSelected,
  isBusy,
  onPress,
}: Props) {
  return (
    <FloatingSurface>
      <Touchable
        aria-label={label}
        aria-selected={isSelected}
        aria-busy={isBusy}
        onPress={() => onPress()}
        style={[styles.button, isLabelVisible && styles.capsule]}
      >
        {isBusy ? (
          <ActivityIndicator />
        ) : (
          <Icon name={icon} size={22} color={isSelected ? "accent" : iconColor} />
        )}
        {isLabelVisible && (
          <AppText variant="strong" maxFontSizeMultiplier={1.4} style={layoutStyles.shrinkable}>
            {label}
          </AppText>
        )}
      </Touchable>
    </FloatingSurface>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: 46,
    minHeight: 46,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
  },
  capsule: { gap: 8, paddingHorizontal: 16 },
});
