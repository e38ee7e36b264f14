import { StyleSheet, View } from "react-native";
import { STATUS_APPEARANCES, type BuoyStatus } from "@/buoys/status";
import AppText from "@/ui/AppText";
import Icon from "@/ui/Icon";
import { getTint, RADII, useAppTheme } from "@/ui/theme";

export default function StatusChip({ status }: { status: BuoyStatus }) {
  const { label, icon, color } = STATUS_APPEARANCES[status];
  const backgroundColor = getTint(useAppTheme()[color]);
  return (
    <View style={[styles.chip, { backgroundColor }]}>
      <Icon name={icon} color={color} size={15} />
      <AppText variant="strongCaption" color={color} maxFontSizeMultiplier={1.5}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: 5,
    paddingLeft: 8,
    paddingRight: 10,
    paddingVertical: 5,
    borderRadius: RADII.capsule,
  },
});
