import { StyleSheet } from "react-native";
import AppText from "@/ui/AppText";
import { MIN_TOUCH_SIZE, type ColorRole } from "@/ui/theme";
import Touchable from "@/ui/Touchable";

export type Action = { label: string; onPress: () => void; isBusy?: boolean };

type Props = Action & { color?: ColorRole };

export default function TextButton({ label, onPress, isBusy, color = "accent" }: Props) {
  return (
    <Touchable aria-busy={isBusy} disabled={isBusy} onPress={() => onPress()} style={styles.button}>
      <AppText variant="strong" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
});
