import { View } from "react-native";
import AppText from "@/ui/AppText";
import Icon from "@/ui/Icon";
import type { IconName } from "@/ui/icons";
import { defineThemedStyles, RADII, useAppTheme, type ColorRole } from "@/ui/theme";

const TOUCH_SIZE = 48;

type Props = { color: ColorRole; size: number; icon?: IconName; count?: number };

export default function MarkerDot({ color, size, icon, count }: Props) {
  const theme = useAppTheme();
  const styles = useThemedStyles();
  return (
    // Android would otherwise flatten this view, and size the marker by the dot.
    <View collapsable={false} style={styles.touchTarget}>
      <View style={[styles.dot, { width: size, height: size, backgroundColor: theme[color] }]}>
        {icon && <Icon name={icon} color="onAccent" size={size - 11} />}
        {count !== undefined && (
          <AppText variant="strong" color="onAccent" allowFontScaling={false}>
            {count}
          </AppText>
        )}
      </View>
    </View>
  );
}

const useThemedStyles = defineThemedStyles((theme) => ({
  touchTarget: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  dot: {
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 3,
    borderColor: theme.markerRing,
    borderRadius: RADII.capsule,
    boxShadow: "0 1px 3px rgba(0, 0, 0, 0.35)",
  },
}));
