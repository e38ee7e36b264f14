import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import AppText from "@/ui/AppText";
import { SCREEN_MARGIN } from "@/ui/theme";

export default function Footnote({ children }: { children: ReactNode }) {
  return (
    <AppText variant="caption" color="secondaryText" style={styles.text}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({ text: { paddingHorizontal: SCREEN_MARGIN } });
