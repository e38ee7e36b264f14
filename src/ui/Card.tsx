import { View, type ViewProps } from "react-native";
import { defineThemedStyles, GAP, RADII, SCREEN_MARGIN } from "@/ui/theme";

export default function Card({ style, ...props }: ViewProps) {
  const styles = useThemedStyles();
  return <View style={[styles.card, style]} {...props} />;
}

const useThemedStyles = defineThemedStyles((theme) => ({
  card: {
    gap: GAP,
    padding: SCREEN_MARGIN,
    borderRadius: RADII.card,
    borderCurve: "continuous",
    backgroundColor: theme.surface,
  },
}));
