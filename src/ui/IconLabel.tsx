import { StyleSheet, View } from "react-native";
import AppText from "@/ui/AppText";
import Icon from "@/ui/Icon";
import type { IconName } from "@/ui/icons";
import { layoutStyles } from "@/ui/layout";
import type { ColorRole } from "@/ui/theme";

type Props = { icon: IconName; color: ColorRole; text: string };

export default function IconLabel({ icon, color, text }: Props) {
  return (
    <View style={styles.line}>
      <Icon name={icon} color={color} size={15} />
      <AppText variant="strongCaption" color={color} style={layoutStyles.shrinkable}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ line: { flexDirection: "row", alignItems: "center", gap: 6 } });
