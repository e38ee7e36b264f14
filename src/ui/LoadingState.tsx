import { ActivityIndicator, StyleSheet, View } from "react-native";
import AppText from "@/ui/AppText";
import { GAP, useAppTheme } from "@/ui/theme";

export default function LoadingState() {
  const theme = useAppTheme();
  return (
    <View accessible aria-label="Loading" aria-busy style={styles.container}>
      <ActivityIndicator size="large" color={theme.accent} />
      <AppText color="secondaryText">Loading…</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    minHeight: 140,
    alignItems: "center",
    justifyContent: "center",
    gap: GAP,
  },
});
