import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

/** Spreads `Metric` children over the width, and wraps them when they do not fit. */
export default function MetricRow({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", gap: 10 },
});
