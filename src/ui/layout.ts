import { StyleSheet, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { GAP, MAX_CONTENT_WIDTH, SCREEN_MARGIN } from "@/ui/theme";

const MIN_INLINE_FORM_WIDTH = 280;

export const layoutStyles = StyleSheet.create({
  flexible: { flex: 1 },
  shrinkable: { flexShrink: 1 },
  centeredText: { textAlign: "center" },
  row: { flexDirection: "row", alignItems: "center", gap: GAP },
  wrappingRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 8 },
  textColumn: { flex: 1, gap: 2 },
  /** The screen's margins, centered on a tablet. */
  contentColumn: {
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: "center",
    paddingHorizontal: SCREEN_MARGIN,
  },
});

/** The width of the content column, divided by the user's text scale. */
export function useScaledContentWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return (Math.min(width, MAX_CONTENT_WIDTH) - 2 * SCREEN_MARGIN) / fontScale;
}

/** True when a form's labels and inputs fit side by side. */
export function useIsInlineForm(): boolean {
  return useScaledContentWidth() >= MIN_INLINE_FORM_WIDTH;
}

/** The `contentContainerStyle` of a scrolling screen. */
export function useScrollContentStyle() {
  const { bottom } = useSafeAreaInsets();
  const spacing = { flexGrow: 1, gap: GAP, paddingTop: 4, paddingBottom: SCREEN_MARGIN + bottom };
  return [layoutStyles.contentColumn, spacing];
}
