import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/ui/AppText";
import Icon from "@/ui/Icon";
import IconBadge from "@/ui/IconBadge";
import type { IconName } from "@/ui/icons";
import { layoutStyles } from "@/ui/layout";
import { SCREEN_MARGIN, type ColorRole } from "@/ui/theme";
import Touchable from "@/ui/Touchable";

type Props = {
  title: string;
  subtitle?: string;
  subtitleColor?: ColorRole;
  value?: string;
  badge?: { icon: IconName; color: ColorRole };
  /** Replaces the chevron of a pressable row. */
  accessory?: ReactNode;
  onPress?: () => void;
  /** Makes a pressable row an option of a list. */
  selection?: { role: "radio" | "checkbox"; isChecked: boolean };
  /** Rendered below the subtitle. */
  children?: ReactNode;
};

export default function Row({
  title,
  subtitle,
  value,
  badge,
  onPress,
  selection,
  ...props
}: Props) {
  const content = (
    <>
      {badge && <IconBadge icon={badge.icon} color={badge.color} />}
      <View style={[layoutStyles.textColumn, styles.texts]}>
        <View style={[layoutStyles.wrappingRow, styles.titleLine]}>
          <AppText variant={badge ? "title" : "label"} style={layoutStyles.shrinkable}>
            {title}
          </AppText>
          {value ? (
            <AppText variant="label" color="secondaryText" style={layoutStyles.shrinkable}>
              {value}
            </AppText>
          ) : null}
        </View>
        {subtitle ? (
          <AppText color={props.subtitleColor ?? "secondaryText"}>{subtitle}</AppText>
        ) : null}
        {props.children}
      </View>
      {props.accessory}
    </>
  );
  if (!onPress) return <View style={[layoutStyles.row, styles.row]}>{content}</View>;

  return (
    <Touchable
      role={selection?.role ?? "button"}
      aria-checked={selection?.isChecked}
      onPress={() => onPress()}
      style={[layoutStyles.row, styles.row]}
    >
      {content}
      {selection?.isChecked && <Icon name="check" color="accent" />}
      {!selection && !props.accessory && <Icon name="next" color="secondaryText" size={18} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 50, paddingHorizontal: SCREEN_MARGIN },
  texts: { paddingVertical: 11 },
  titleLine: { justifyContent: "space-between" },
});
