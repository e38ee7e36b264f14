import { isLiquidGlassAvailable } from "expo-glass-effect";
import { ActivityIndicator } from "react-native";
import AppText from "@/ui/AppText";
import Icon from "@/ui/Icon";
import type { IconName } from "@/ui/icons";
import { CONTROL_SHADOW, defineThemedStyles, MIN_TOUCH_SIZE, RADII, useAppTheme } from "@/ui/theme";
import Touchable from "@/ui/Touchable";

type Props = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  isIconOnly?: boolean;
  isPrimary?: boolean;
  isBusy?: boolean;
};

/** From iOS 26, the navigation bar draws its own background behind each item. */
const HAS_SYSTEM_BACKGROUND = isLiquidGlassAvailable();
const PRIMARY_COLOR = HAS_SYSTEM_BACKGROUND ? "accent" : "onAccent";

export default function HeaderButton({
  label,
  onPress,
  icon,
  isIconOnly,
  isPrimary,
  isBusy,
}: Props) {
  const theme = useAppTheme();
  const styles = useThemedStyles();
  const color = isPrimary ? PRIMARY_COLOR : "text";
  const background = isPrimary ? styles.primary : styles.secondary;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onPress()}
      hitSlop={4}
      style={[
        styles.button,
        !isIconOnly && styles.padded,
        HAS_SYSTEM_BACKGROUND ? styles.inset : background,
      ]}
    >
      {isBusy && <ActivityIndicator color={theme[color]} />}
      {icon && <Icon name={icon} color={color} size={isIconOnly ? 22 : 18} />}
      {!isIconOnly && !isBusy && (
        <AppText variant="strong" color={color} maxFontSizeMultiplier={1.2}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const useThemedStyles = defineThemedStyles((theme) => ({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    borderRadius: RADII.capsule,
  },
  padded: { paddingHorizontal: 16 },
  inset: { minWidth: 36, height: 36 },
  primary: { backgroundColor: theme.accent },
  secondary: { backgroundColor: theme.surface, boxShadow: CONTROL_SHADOW },
}));
