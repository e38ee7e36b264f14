import { View } from "react-native";
import { projectValue, type ValueAxis } from "@/charts/scales";
import type { ReferenceBand } from "@/parameters/thresholds";
import AppText from "@/ui/AppText";
import { defineThemedStyles, getTint, useAppTheme } from "@/ui/theme";

type Props = { axis: ValueAxis; bands: ReferenceBand[]; height: number };

export default function ValueGrid({ axis, bands, height }: Props) {
  const theme = useAppTheme();
  const styles = useThemedStyles();
  return (
    <>
      {axis.ticks.map(({ value }) => (
        <View key={value} style={[styles.line, { top: projectValue(axis, value, height) }]} />
      ))}
      {bands.map(({ label, color, min, max }) => {
        const top = Math.max(0, projectValue(axis, max, height));
        const bottom = Math.min(height, projectValue(axis, min, height));
        if (bottom <= top) return null;
        return (
          <View
            key={label}
            style={[
              styles.band,
              { top, height: bottom - top, backgroundColor: getTint(theme[color]) },
            ]}
          >
            <AppText
              variant="caption"
              color={color}
              allowFontScaling={false}
              style={styles.bandLabel}
            >
              {label}
            </AppText>
          </View>
        );
      })}
    </>
  );
}

const useThemedStyles = defineThemedStyles((theme) => ({
  line: { position: "absolute", width: "100%", height: 1, backgroundColor: theme.separator },
  band: { position: "absolute", width: "100%" },
  bandLabel: { position: "absolute", left: 6, bottom: 3 },
}));
