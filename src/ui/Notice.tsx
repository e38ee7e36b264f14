import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import AppText from "@/ui/AppText";
import Icon from "@/ui/Icon";
import type { IconName } from "@/ui/icons";
import { layoutStyles } from "@/ui/layout";
import TextButton, { type Action } from "@/ui/TextButton";
import { getTint, RADII, useAppTheme, type ColorRole } from "@/ui/theme";

type Props = {
  color: ColorRole;
  icon: IconName;
  title: string;
  message?: string | null;
  action?: Action;
};

export default function Notice({ color, icon, title, message, action }: Props) {
  const backgroundColor = getTint(useAppTheme()[color]);

  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <View style={[styles.notice, { backgroundColor }]}>
      <Icon name={icon} color={color} />
      <View accessible role="alert" style={[layoutStyles.textColumn, styles.texts]}>
        <AppText variant="strong" color={color}>
          {title}
        </AppText>
        {message ? <AppText>{message}</AppText> : null}
      </View>
      {action && <TextButton {...action} color={color} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 12,
    borderRadius: RADII.tile,
  },
  texts: { paddingVertical: 12 },
});
