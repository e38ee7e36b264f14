import { StyleSheet, View } from "react-native";
import { projectValue, type ValueAxis } from "@/charts/scales";
import AppText from "@/ui/AppText";
import type { ColorRole } from "@/ui/theme";

export const VALUE_LABEL_WIDTH = 42;
const LINE_HEIGHT = 16;

type Props = { axis: ValueAxis; height: number; side: "left" | "right"; color?: ColorRole };

export default function ValueLabels({ axis, height, side, color = "secondaryText" }: Props) {
  return (
    <View style={styles.column}>
      {axis.ticks.map(({ value, label }) => (
        <AppText
          key={value}
          variant="caption"
          color={color}
          allowFontScaling={false}
          style={[
            styles.label,
            styles[side],
            { top: projectValue(axis, value, height) - LINE_HEIGHT / 2 },
          ]}
        >
          {label}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { width: VALUE_LABEL_WIDTH },
  // A long label extends into the card's padding instead of wrapping.
  label: { position: "absolute", width: VALUE_LABEL_WIDTH + 8, lineHeight: LINE_HEIGHT },
  left: { right: 8, textAlign: "right" },
  right: { left: 8 },
});
