import { View } from "react-native";
import AppText from "@/ui/AppText";
import Icon from "@/ui/Icon";
import type { IconName } from "@/ui/icons";
import { CONTROL_SHADOW, defineThemedStyles, MIN_TOUCH_SIZE, RADII } from "@/ui/theme";
import Touchable from "@/ui/Touchable";

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Without a background, for use inside a card. */
  isPlain?: boolean;
  isDisabled?: boolean;
  badgeCount?: number;
};

export default function IconButton({ icon, label, isPlain, badgeCount = 0, ...props }: Props) {
  const styles = useThemedStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={props.isDisabled}
      onPress={() => props.onPress()}
      style={[styles.button, !isPlain && styles.raised]}
    >
      <Icon name={icon} size={22} color={isPlain ? "accent" : "text"} />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <AppText variant="strongCaption" color="onAccent" allowFontScaling={false}>
            {badgeCount > 99 ? "99+" : badgeCount}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const useThemedStyles = defineThemedStyles((theme) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.capsule,
  },
  raised: { backgroundColor: theme.surface, boxShadow: CONTROL_SHADOW },
  badge: {
    position: "absolute",
    top: -3,
    right: -3,
    minWidth: 20,
    height: 20,
    paddingHorizontal: 5,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.capsule,
    backgroundColor: theme.danger,
  },
}));
