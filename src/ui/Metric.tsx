import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import AppText from "@/ui/AppText";
import { MISSING_VALUE } from "@/ui/numbers";
import type { ColorRole } from "@/ui/theme";

type Props = {
  label?: string;
  value: string;
  unit?: string;
  variant?: "hero" | "value" | "title";
  color?: ColorRole;
  style?: StyleProp<ViewStyle>;
};

/** A large value with its label above it and its unit beside it. */
export default function Metric({ label, value, unit, variant = "value", color, style }: Props) {
  const hasValue = value !== MISSING_VALUE;
  const spokenParts = hasValue ? [label, value, unit] : [label, "no value"];
  return (
    <View accessible aria-label={spokenParts.filter(Boolean).join(" ")} style={style}>
      {label ? (
        <AppText variant="caption" color="secondaryText">
          {label}
        </AppText>
      ) : null}
      <View style={styles.valueLine}>
        <AppText variant={variant} color={hasValue ? color : "secondaryText"}>
          {value}
        </AppText>
        {hasValue && unit ? (
          <AppText variant={variant === "hero" ? "label" : "caption"} color="secondaryText">
            {unit}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  valueLine: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 3 },
});
