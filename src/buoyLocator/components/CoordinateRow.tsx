import { setStringAsync } from "expo-clipboard";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import type { Position } from "@/services/mapTypes";
import { useDeviceSettings } from "@/settings/deviceSettings";
import { formatPosition } from "@/settings/units";
import { playSuccessHaptic } from "@/ui/haptics";
import IconButton from "@/ui/IconButton";
import { layoutStyles } from "@/ui/layout";
import Metric from "@/ui/Metric";
import { SCREEN_MARGIN, useAppTheme, type ColorRole } from "@/ui/theme";

type Props = {
  name: string;
  /** The color of the position's dot in the plot. */
  color: ColorRole;
  caption: string;
  position: Position;
};

export default function CoordinateRow({ name, color, caption, position }: Props) {
  const theme = useAppTheme();
  const text = formatPosition(position, useDeviceSettings().coordinateFormat);
  const [copiedText, setCopiedText] = useState<string>();
  const isCopied = copiedText === text;

  async function copyCoordinates() {
    await setStringAsync(text);
    setCopiedText(text);
    playSuccessHaptic();
  }

  return (
    <View style={[layoutStyles.row, styles.row]}>
      <View style={[styles.legendDot, { backgroundColor: theme[color] }]} />
      <Metric variant="title" label={caption} value={text} style={layoutStyles.textColumn} />
      <IconButton
        isPlain
        icon={isCopied ? "check" : "copy"}
        label={`${isCopied ? "Copied" : "Copy"} ${name}`}
        onPress={copyCoordinates}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 10, paddingLeft: SCREEN_MARGIN, paddingRight: 4, paddingVertical: 10 },
  legendDot: { width: 10, height: 10, borderRadius: 5 },
});
