import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/ui/AppText";
import BuoyMark from "@/ui/BuoyMark";
import IconBadge from "@/ui/IconBadge";
import type { IconName } from "@/ui/icons";
import { layoutStyles } from "@/ui/layout";

type Props = {
  /** Without an icon, the app's mark is shown. */
  icon?: IconName;
  title: string;
  message: string;
  /** The button for the next step. */
  children?: ReactNode;
};

export default function EmptyState({ icon, title, message, children }: Props) {
  return (
    <View style={styles.container}>
      {icon ? <IconBadge icon={icon} color="accent" size={72} /> : <BuoyMark size={132} />}
      <View style={styles.texts}>
        <AppText role="heading" variant="heading" style={layoutStyles.centeredText}>
          {title}
        </AppText>
        <AppText variant="label" color="secondaryText" style={layoutStyles.centeredText}>
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 20,
    paddingVertical: 28,
  },
  texts: { maxWidth: 310, gap: 8 },
});
