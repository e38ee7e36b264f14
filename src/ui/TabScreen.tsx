import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import AppText from "@/ui/AppText";
import { layoutStyles } from "@/ui/layout";

type Props = { title: string; subtitle?: string; actions: ReactNode; children: ReactNode };

/** The root of a tab, with a large title in place of a navigation bar. */
export default function TabScreen({ title, subtitle, actions, children }: Props) {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[layoutStyles.flexible, { paddingTop: top }]}>
      <View style={[layoutStyles.contentColumn, styles.header]}>
        <View style={styles.titleLine}>
          <AppText role="heading" variant="largeTitle" style={layoutStyles.flexible}>
            {title}
          </AppText>
          {actions}
        </View>
        {subtitle ? (
          <AppText color="secondaryText" maxFontSizeMultiplier={1.3}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 12, paddingBottom: 8 },
  titleLine: { flexDirection: "row", alignItems: "center", gap: 8 },
});
