import { ActivityIndicator, StyleSheet } from "react-native";
import AppText from "@/ui/AppText";
import Icon from "@/ui/Icon";
import type { IconName } from "@/ui/icons";
import { getTint, MIN_TOUCH_SIZE, RADII, useAppTheme } from "@/ui/theme";
import Touchable from "@/ui/Touchable";

const CONTENT_COLORS = { filled: "onAccent", tinted: "accent", destructive: "danger" } as const;

type Props = {
  label: string;
  onPress: () => void;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  icon?: IconName;
  variant?: keyof typeof CONTENT_COLORS;
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
};

export default function Button({ label, icon, variant = "filled", isCompact, ...props }: Props) {
  const theme = useAppTheme();
  const color = CONTENT_COLORS[variant];
  const backgroundColor = variant === "filled" ? theme.accent : getTint(theme[color]);
  return (
    <Touchable
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={props.isBusy}
      disabled={props.isDisabled || props.isBusy}
      onPress={() => props.onPress()}
      style={[styles.button, isCompact && styles.compact, { backgroundColor }]}
    >
      {props.isBusy && <ActivityIndicator color={theme[color]} />}
      {icon && !props.isBusy && <Icon name={icon} color={color} />}
      <AppText variant={isCompact ? "strong" : "title"} color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    paddingHorizontal: 22,
    paddingVertical: 8,
    borderRadius: RADII.capsule,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 16, gap: 6 },
  label: { flexShrink: 1, textAlign: "center" },
});
