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
        <View style={layoutStyles.flexible}>
          <AppText role="heading" variant="largeTitle">
            {title}
          </AppText>
          {subtitle ? (
            <AppText color="secondaryText" maxFontSizeMultiplier={1.3}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {actions}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: 8, paddingTop: 12, paddingBottom: 8 },
});
