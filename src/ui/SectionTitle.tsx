import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/ui/AppText";
import { layoutStyles } from "@/ui/layout";
import { SCREEN_MARGIN } from "@/ui/theme";

type Props = { title: string; action?: ReactNode };

export default function SectionTitle({ title, action }: Props) {
  return (
    <View style={[layoutStyles.row, styles.container, !action && styles.spaced]}>
      <AppText role="heading" variant="strong" color="secondaryText" style={layoutStyles.flexible}>
        {title}
      </AppText>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SCREEN_MARGIN },
  spaced: { paddingTop: 8 },
});
