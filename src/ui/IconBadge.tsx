import { StyleSheet, View } from "react-native";
import Icon from "@/ui/Icon";
import type { IconName } from "@/ui/icons";
import { getTint, RADII, useAppTheme, type ColorRole } from "@/ui/theme";

type Props = { icon: IconName; color: ColorRole; size?: number };

export default function IconBadge({ icon, color, size = 36 }: Props) {
  const backgroundColor = getTint(useAppTheme()[color]);
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} color={color} size={Math.round(size * 0.54)} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: RADII.capsule, alignItems: "center", justifyContent: "center" },
});
