import { View } from "react-native";
import { defineThemedStyles, RADII } from "@/ui/theme";

type Props = { label: string; ratio: number };

export default function ProgressBar({ label, ratio }: Props) {
  const styles = useThemedStyles();
  const percentage = Math.round(Math.min(1, ratio) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.bar}
    >
      <View style={[styles.completed, { width: `${percentage}%` }]} />
    </View>
  );
}

const useThemedStyles = defineThemedStyles((theme) => ({
  bar: { height: 4, marginTop: 6, borderRadius: RADII.capsule, backgroundColor: theme.fill },
  completed: { height: 4, borderRadius: RADII.capsule, backgroundColor: theme.accent },
}));
