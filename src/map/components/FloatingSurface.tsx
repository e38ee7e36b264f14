import { GlassView, isLiquidGlassAvailable } from "expo-glass-effect";
import { View, type ViewProps } from "react-native";
import { defineThemedStyles, FLOATING_SHADOW, RADII } from "@/ui/theme";

/** The background of a control above the map: glass where the system has it, otherwise opaque. */
export default function FloatingSurface({ style, ...props }: ViewProps) {
  const styles = useThemedStyles();
  if (isLiquidGlassAvailable()) return <GlassView style={[styles.shape, style]} {...props} />;
  return <View style={[styles.shape, styles.opaque, style]} {...props} />;
}

const useThemedStyles = defineThemedStyles((theme) => ({
  shape: { borderRadius: RADII.card },
  opaque: { backgroundColor: theme.surface, boxShadow: FLOATING_SHADOW },
}));
